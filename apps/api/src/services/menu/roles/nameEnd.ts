import { foldText } from '@menu-calories/core';
import { assessFoodText } from '@menu-calories/food';
import { priceCountOf, type Fragment } from '../layout/fragment';
import { share } from '../statistics';
import { DESCRIBES, ENDS_IN_LINK, STARTS_WITH_LINK } from '../text/vocabulary';
import type { Role } from './context';
import { toNumbers, zeros } from './features';
import { contrast, CONTRAST_WIDTH, countOf, lookOf, squash } from './look';

/** A place in a name's line where a description might begin, as in "Frittata - eggs, squash and onion". */
export interface NameEnd {
  index: number;
  features: Float32Array;
}

const WORD_START = /(?<=\S)(?: ?[-:|·/,]+ ?| )(?=[\p{L}\p{N}(])|(?<=\p{L})(?=\()/gu;
const JOINERS = [/ -|- /, /[:|·]/, /\(/, /,/];
const MAX_NAME_LENGTH = 70;

/** Prepares to list the candidate ends of each name on a page. How the page's other names are written is evidence too. */
export function nameEndFinder(roleOf: ReadonlyMap<Fragment, Role>): (fragment: Fragment) => NameEnd[] {
  const names = [...roleOf.keys()].filter((fragment) => roleOf.get(fragment) === 'name');
  const pageHabits = JOINERS.map((joiner) => share(names, (name) => joiner.test(name.text)));

  return (fragment) => {
    const { text, letters, height, below } = fragment;
    const described = below && roleOf.get(below) === 'description' ? below : undefined;
    const belowLook = described && lookOf(described.letters, height);
    const starts = [...text.matchAll(WORD_START)].filter((match) => match.index > 1 && match.index < MAX_NAME_LENGTH);
    return starts.map(({ index, 0: separator }) => {
      const restStart = index + separator.length;
      const [head, rest] = [text.slice(0, index), text.slice(restStart)];
      const [headLook, restLook] = [lookOf(letters.slice(0, index), height), lookOf(letters.slice(restStart), height)];
      const lastWord = lookOf(letters.slice(head.lastIndexOf(' ') + 1, index), height);
      const nextWord = lookOf(letters.slice(restStart, restStart + `${rest} `.indexOf(' ')), height);
      const joint = text.slice(index, restStart + 1);
      const features = toNumbers([
        ...contrast(headLook, restLook),
        ...contrast(lastWord, nextWord),
        ...contrast(headLook, lastWord),
        ...contrast(nextWord, restLook),
        ...(belowLook
          ? [...contrast(headLook, belowLook), ...contrast(restLook, belowLook)]
          : zeros(2 * CONTRAST_WIDTH)),
        ...JOINERS.flatMap((joiner, at) => [
          joiner.test(joint),
          joiner.test(joint) ? pageHabits[at] : 0,
          joiner.test(head),
          joiner.test(rest.slice(1)),
          pageHabits[at],
        ]),
        separator === '-',
        squash(letters[restStart].x - letters[index - 1].x, 2 * height),
        squash(head.length, 20),
        squash(rest.length, 10),
        squash(rest.length, 35),
        squash(countOf(rest, /,/g), 1.5),
        /^\(?\p{Ll}/u.test(rest),
        / \p{Ll}{4}/u.test(head),
        countOf(rest, /\(/g) > countOf(rest, /\)/g),
        headLook.upper,
        headLook.title,
        restLook.title,
        restLook.han,
        ENDS_IN_LINK.test(foldText(head)),
        STARTS_WITH_LINK.test(foldText(rest)),
        DESCRIBES.test(foldText(rest)),
        DESCRIBES.test(foldText(head)),
        assessFoodText(head).namesDish,
        fragment.tail.startsWith(','),
        ENDS_IN_LINK.test(fragment.folded),
        priceCountOf(fragment) > 0,
        described,
        described && /^\p{Ll}/u.test(described.text),
        described ? squash(fragment.right - described.right, 6 * height) : 0,
      ]);
      return { index, features: new Float32Array(features) };
    });
  };
}
