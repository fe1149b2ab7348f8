import type { ExclusionKey } from '@menu-calories/core';
import { getFood } from '../foods';
import { isMeat } from '../plate/kinds';
import { isFoodMention, type Field, type ItemReading, type Mention } from '../text/mentions';
import type { MarkReading } from './marks';

export interface DietClaims {
  /** Keys that the menu says the whole dish is without. */
  ruledOut: Set<ExclusionKey>;
  /** Those that the name itself rules out, as in "Vegan fish and chips". */
  byName: Set<ExclusionKey>;
}

const isDenied = ({ field, at }: Mention) => /^(?:non|not|no|非)$/.test(field.mentions[at - 1]?.words ?? '');

/** "Vegan mayo" in a description says nothing of the rest of the dish. */
function coversDish(mention: Mention): boolean {
  const { field, at, zone, clause } = mention;
  if (mention.hedged || mention.absent || isDenied(mention)) return false;
  const next = field.mentions[at + 1];
  const previous = field.mentions[at - 1];
  const offersChoice = field.mentions.some(
    ({ term, words }) =>
      term.link === 'or' || (field.kind === 'section' && (term.link === 'and' || words === '/' || words === ',')),
  );
  if (field.kind === 'section') return !offersChoice;
  if (field.kind === 'note') return field.mentions.some(({ words }) => words === 'all') && !offersChoice;
  const standsAlone =
    !(next?.clause === clause && !next.term.diet && next.term.link !== 'and') &&
    !(previous?.clause === clause && isFoodMention(previous));
  if (field.kind === 'description') return standsAlone && previous?.term.link !== 'or';
  return (
    !offersChoice &&
    (standsAlone ||
      (zone === 'head' &&
        !(next?.imitation && isFoodMention(field.mentions[at + 2] ?? next) && field.mentions[at + 2])))
  );
}

const claimedIn = (fields: readonly Field[]) =>
  fields
    .flatMap((field) => field.mentions.filter((mention) => mention.term.diet && coversDish(mention)))
    .flatMap(({ term }) => term.diet!.rulesOut);

export function readDiets(
  { name, otherName, description, section, notes }: ItemReading,
  marks: MarkReading,
): DietClaims {
  const byName = claimedIn([name, otherName]);
  // A code beside a name that says meat or fish was misread, or means that the kitchen can adapt the dish.
  const namesMeat =
    name.clearances.length === 0 && name.matches.some(({ term }) => term.foodId && isMeat(getFood(term.foodId)));
  const marked = marks.diets
    .filter((diet) => !(namesMeat && diet.rulesOut.includes('seafood')))
    .flatMap((diet) => diet.rulesOut);
  const elsewhere = claimedIn([description, section, ...notes, ...marks.meanings]);
  return {
    byName: new Set(byName),
    ruledOut: new Set([...byName, ...elsewhere, ...marked]),
  };
}
