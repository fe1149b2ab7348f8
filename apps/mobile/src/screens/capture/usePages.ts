import { IMAGE_LIMITS, type AnalysisKind } from '@menu-calories/core';
import { useState } from 'react';
import { PictureError, preparePages, type PreparedPage } from '../../device';

interface Pages {
  pages: readonly PreparedPage[];
  /** How many more fit in this analysis. */
  room: number;
  busy: boolean;
  error: string | undefined;
  /** Resolves to whether any page was added. A picture that fails does not take the others with it. */
  add: (source: Promise<string[]>) => Promise<boolean>;
  remove: (page: PreparedPage) => void;
}

/** The pictures gathered for one analysis, resized and ready to send. */
export function usePages(kind: AnalysisKind): Pages {
  const [pages, setPages] = useState<readonly PreparedPage[]>([]);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const room = (kind === 'menu' ? IMAGE_LIMITS.pages : 1) - pages.length;

  function report(failure: unknown): [] {
    setError(failure instanceof PictureError ? failure.message : 'We couldn’t get that picture. Try again.');
    return [];
  }

  async function add(source: Promise<string[]>): Promise<boolean> {
    setError(undefined);
    setBusy(true);
    const added: PreparedPage[] = [];
    for (const uri of await source.catch(report)) {
      if (added.length >= room) {
        setError('That is more than one analysis holds, so the last pictures were left out.');
        break;
      }
      added.push(...(await preparePages(uri, { kind, room: room - added.length }).catch(report)));
    }
    setPages((before) => [...before, ...added]);
    setBusy(false);
    return added.length > 0;
  }

  return { pages, room, busy, error, add, remove: (page) => setPages(pages.filter((other) => other !== page)) };
}
