import { EXCLUSION_KEYS, foldText, textKey, type UnrankedDish } from '@menu-calories/core';
import { SHOWCASE } from './text/vocabulary';

export interface Sighting {
  dish: Omit<UnrankedDish, 'id'>;
  /** Seen in a basket: it adds to a dish of the menu but is not one itself. */
  ordered: boolean;
}

/** Names that share this many first letters are compared, so that one cut off still meets its whole self. */
const PREFIX = 10;

const ownSection = ({ dish }: Sighting): string =>
  dish.section && !SHOWCASE.test(foldText(dish.section)) ? textKey(dish.section) : '';
const startsAlike = (a: string, b: string): boolean => a.startsWith(b) || b.startsWith(a);

/** "Salmon" under Poke and "Salmon" under Grill are two dishes. The same name with nothing to tell it apart is one. */
function isSameDish(a: Sighting, b: Sighting): boolean {
  const [nameA, nameB] = [a, b].map(({ dish }) => textKey(dish.name));
  const isCutFrom = (short: Sighting, shortName: string, name: string): boolean =>
    short.dish.name.endsWith('…') && name.startsWith(shortName);
  if (nameA !== nameB && !isCutFrom(a, nameA, nameB) && !isCutFrom(b, nameB, nameA)) return false;
  if (a.ordered || b.ordered) return true;
  const [aboutA, aboutB] = [a, b].map(({ dish }) => textKey(dish.description ?? '').slice(0, 24));
  const sectionsAgree = !ownSection(a) || !ownSection(b) || ownSection(a) === ownSection(b);
  return startsAlike(aboutA, aboutB)
    ? sectionsAgree || (aboutA !== '' && aboutB !== '' && a.dish.page !== b.dish.page)
    : sectionsAgree && a.dish.page !== b.dish.page;
}

function fullness(sighting: Sighting): number {
  const { dish, ordered } = sighting;
  return (
    (ordered ? 0 : 1e4) +
    (dish.confidence === 'high' ? 2e3 : 0) +
    (dish.name.endsWith('…') ? 0 : 1e3) +
    (dish.description?.length ?? 0) +
    (ownSection(sighting) ? 20 : 0)
  );
}

/** The fuller sighting, with the tags of both. */
function combine(a: Sighting, b: Sighting): Sighting {
  const [kept, other] = fullness(b) > fullness(a) ? [b, a] : [a, b];
  const either = (field: 'tags' | 'possibleTags'): UnrankedDish['tags'] =>
    EXCLUSION_KEYS.filter((key) => a.dish[field].includes(key) || b.dish[field].includes(key));
  const tags = either('tags');
  const possibleTags = either('possibleTags').filter((key) => !tags.includes(key));
  const surer = Object.fromEntries(
    other.dish.tags.filter((key) => !kept.dish.tags.includes(key)).map((key) => [key, other.dish.tagReasons[key]]),
  );
  const tagReasons = { ...other.dish.tagReasons, ...kept.dish.tagReasons, ...surer };
  const section = ownSection(kept) || other.ordered ? kept.dish.section : (other.dish.section ?? kept.dish.section);
  return { ...kept, dish: { ...kept.dish, section, tags, possibleTags, tagReasons } };
}

/** One dish for each that was seen on two pages, in a showcase or in a basket, in the order first seen. */
export function mergeSightings(sightings: readonly Sighting[]): Sighting['dish'][] {
  const merged: Sighting[] = [];
  const placesOf = new Map<string, number[]>();
  for (const sighting of sightings) {
    const prefix = textKey(sighting.dish.name).slice(0, PREFIX);
    const places = placesOf.get(prefix) ?? [];
    const twin = places.find((place) => isSameDish(merged[place], sighting));
    if (twin === undefined) placesOf.set(prefix, [...places, merged.push(sighting) - 1]);
    else merged[twin] = combine(merged[twin], sighting);
  }
  return merged.filter((sighting) => !sighting.ordered).map((sighting) => sighting.dish);
}
