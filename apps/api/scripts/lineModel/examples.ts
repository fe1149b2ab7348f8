import type { Fragment } from '../../src/services/menu/layout/fragment';
import { layOut, readRuns } from '../../src/services/menu/layout/layOut';
import type { Letter } from '../../src/services/menu/layout/run';
import type { Role } from '../../src/services/menu/roles/context';
import { profilePage, type Profile } from '../../src/services/menu/roles/features';
import { minBy } from '../../src/services/menu/statistics';
import type { PageText } from '../../src/services/ocr/types';
import type { PlacedWord } from './render';

/** A practice page as the parser sees it, with the truth of each fragment. */
export interface LabelledPage {
  profiles: Profile[];
  /** Undefined where the OCR cut a line so that it has no one role. */
  roles: (Role | undefined)[];
  /** For a line that starts with a name: where that name's last letter is, if a description follows it. */
  nameEnds: Map<Fragment, number | undefined>;
}

function wordAt({ pageX, pageY }: Letter, words: readonly PlacedWord[]): PlacedWord | undefined {
  const distance = (word: PlacedWord): number =>
    Math.max(0, word.x - pageX, pageX - word.x - word.width) + Math.abs(pageY - word.y - word.height / 2);
  const nearest = minBy(words, distance);
  return nearest && distance(nearest) < 0.7 * nearest.height ? nearest : undefined;
}

function roleOf(words: readonly (PlacedWord | undefined)[]): Role | undefined {
  const first = words.find((word) => word && word.role !== 'figure');
  if (!first || first.role === 'figure') return 'other';
  if (first.role !== 'name') return first.role;
  if (first.startsRow) return first.row ? 'nameWrap' : 'name';
  return first.row ? undefined : words.filter((word) => word?.role === 'name').length > 8 ? undefined : 'description';
}

export function labelPage(page: PageText, words: readonly PlacedWord[]): LabelledPage {
  const { runs, legend } = readRuns(page);
  const profiles = profilePage(layOut(runs, legend));
  const nameEnds: LabelledPage['nameEnds'] = new Map();
  const roles = profiles.map(({ fragment }) => {
    const near = words.filter((word) => Math.abs(word.y - fragment.letters[0].pageY) < 200);
    const under = fragment.letters.map((letter) =>
      /[\p{L}\p{N}]/u.test(letter.char) ? wordAt(letter, near) : undefined,
    );
    const role = roleOf(under);
    if (role === 'name' || role === 'nameWrap') {
      const next = under.findIndex((word) => word?.role === 'description');
      nameEnds.set(
        fragment,
        next < 0 ? undefined : under.slice(0, next).findLastIndex((word) => word?.role === 'name') + 1,
      );
    }
    return role;
  });
  return { profiles, roles, nameEnds };
}
