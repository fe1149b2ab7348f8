import { foodOf, namesCentrepiece } from '../plate/head';
import { isCentrepiece } from '../plate/kinds';
import { isListSeparator, type Mention } from '../text/mentions';
import { isDescribed } from '../text/detail';
import type { DietClaims } from './diets';
import { toTags, type Evidence, type Tags } from './evidence';
import { isLongShot, knownEvidence, type Understanding } from './knownDishes';
import type { MarkReading } from './marks';
import { cutOffEvidence, printedEvidence } from './printedWords';
import { unknownEvidence } from './unknownWords';

export interface TagSources extends Understanding {
  marks: MarkReading;
  diets: DietClaims;
}

/** A heading that lists things, such as "Chicken & Fish", does not speak for a dish that names its own protein. */
function headingEvidence({ reading: { section }, composition, identity }: TagSources): Evidence[] {
  const isList = section.mentions.some((mention) => mention.zone === 'head' && isListSeparator(mention));
  const isSettled =
    composition.items.some((item) => item.stated && isCentrepiece(item.food)) || identity.basis === 'dish';
  return printedEvidence(section).flatMap((found) => {
    const isListed = isList && found.mention.zone === 'head' && found.mention !== identity.head?.mention;
    if (!(found.printed || found.sure) || (isListed && isSettled)) return [];
    return { ...found, sure: found.sure && !isListed, reason: `listed under "${found.mention.words}"` };
  });
}

/** The word "meat" beside one that says which: "lobster meat", "carne de sirloin", "meats: add chicken". */
function isNamedMeat({ term, field: { mentions }, at }: Mention): boolean {
  if (term.foodId !== 'meat') return false;
  const [previous, ...following] = [mentions[at - 1], ...mentions.slice(at + 1, at + 4)];
  if (previous && (namesCentrepiece(previous) || /^(?:white|dark)$/.test(previous.words))) return true;
  return following.some((next) => next.words === ':' || next.term.link === 'of') && following.some(namesCentrepiece);
}

function wordEvidence({ reading, marks, diets }: TagSources): Evidence[] {
  const { name, otherName, description, notes } = reading;
  const printed = [name, otherName, description, ...notes, ...marks.meanings].flatMap(printedEvidence);
  // The fish of "Vegan fish and chips" is no fish, in the description either.
  const isInName = (mention: Mention) => mention.field.kind === 'name' && mention.zone === 'head';
  const imitated = new Set(
    printed
      .filter(({ key, mention }) => diets.byName.has(key) && isInName(mention))
      .map(({ mention }) => mention.words),
  );
  const described = isDescribed(reading);
  return printed.filter((found) => {
    if (diets.byName.has(found.key) && imitated.has(found.mention.words)) return false;
    return (
      found.printed ||
      found.sure ||
      !(isNamedMeat(found.mention) || (described && isLongShot(found) && found.mention.field.kind !== 'name'))
    );
  });
}

export function findTags(sources: TagSources): Tags {
  const {
    reading: { name, description },
    marks,
    diets,
  } = sources;
  const hasVeganCheese = [name, description].some((field) =>
    field.mentions.some(
      (mention) => foodOf(mention)?.role === 'cheese' && (mention.imitation || diets.ruledOut.has('dairy')),
    ),
  );
  const evidence: Evidence[] = [
    ...wordEvidence(sources),
    ...headingEvidence(sources),
    ...marks.suspects.map(({ key, code }) => ({
      key,
      sure: false,
      reason: `marked "${code}", and we saw no legend`,
      printed: true,
    })),
    ...[name, description].flatMap(cutOffEvidence),
    ...knownEvidence(sources),
    ...(hasVeganCheese ? [{ key: 'nuts' as const, sure: false, reason: 'vegan cheese is often made of nuts' }] : []),
    ...unknownEvidence(sources),
  ];
  // A diet mark overrules what we assume. Against the menu's own word for a food, it only raises a doubt.
  return toTags(
    evidence.flatMap((found) =>
      diets.ruledOut.has(found.key) ? (found.printed ? { ...found, sure: false } : []) : found,
    ),
  );
}
