import { analysisKindSchema, type AnalysisKind } from '@menu-calories/core';
import { z } from 'zod';
import { pickFromLibrary, takePendingPick } from '../device/picker';
import { createSingleStore } from './storage/singleStore';

/** What the picker was last opened for, since Android may close the app while it is open. */
const lastPickStore = createSingleStore<{ kind: AnalysisKind }>(
  'last-pick',
  { kind: 'menu' },
  {
    schema: z.object({ kind: analysisKindSchema }),
    migrations: [],
    label: 'your last choice of photo',
    merge: (_original, later) => later,
  },
);

/** Empty when the picker is dismissed. Rejects with `PictureError`. */
export function chooseImages(kind: AnalysisKind, limit: number): Promise<string[]> {
  // Not awaited: a browser opens its file chooser only straight from a tap.
  void lastPickStore.update({ kind });
  return pickFromLibrary(limit);
}

export async function recoverImages(): Promise<{ kind: AnalysisKind; uris: string[] } | null> {
  const uris = await takePendingPick();
  if (uris.length === 0) return null;
  await lastPickStore.load();
  return { kind: lastPickStore.use.getState().kind, uris };
}
