import type { Confidence, Dish, ExclusionKey } from './dish';

/** What the app and the command line say about how far to trust a figure. */
export const STATEMENTS = {
  estimate: 'AI estimate, not medical advice.',
  allergens: 'Estimates – confirm allergens with the restaurant.',
  fitScore: 'The Fit Score compares a dish with your goals. It measures neither accuracy nor healthiness.',
  overGoal: 'You are over today’s calorie goal, so dishes are scored as a normal meal.',
  drinksOnly: 'We found no food on this menu, so its drinks are ranked.',
  disclaimer:
    'Menu and photo results are AI estimates and can be wrong. This app is not medical advice. Consult a health ' +
    'professional before you change your diet, above all if you are pregnant, under 18, or have a medical condition ' +
    'or an eating disorder. Always confirm allergens and ingredients with the restaurant.',
  usdaCredit: 'Nutrient figures come from FoodData Central, U.S. Department of Agriculture (USDA).',
} as const;

/** What a diner agrees to before the first picture leaves the phone. */
export const CONSENT_STATEMENTS = {
  sent: 'We send your picture, your calorie and protein targets, what is left of them, and your exclusions.',
  destination: 'They go to our own server, where our AI reads the picture. No other company gets them.',
  kept: 'The picture is discarded once it is read. The dishes found are kept for a year, and a count of your analyses for good, under a random ID.',
  bodyData: 'Your age, height and weight stay on this phone.',
  withdraw: 'You can withdraw this permission at any time in Settings.',
} as const;

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  low: 'Low confidence',
  medium: 'Medium confidence',
  high: 'High confidence',
};

/** "pork, dairy or nuts" */
export function listWords(words: readonly string[], conjunction: 'and' | 'or'): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

type Tagged = Pick<Dish, 'tags'> & Partial<Pick<Dish, 'tagReasons'>>;

/** "Contains pork (bacon)" or "Possibly contains nuts", for keys that the dish trips. Keys with one reason share a line. */
export function describeExclusions(dish: Tagged, keys: readonly ExclusionKey[]): string[] {
  const findings = keys.map((key) => {
    const reason = dish.tagReasons?.[key];
    const verb = dish.tags.includes(key) ? 'Contains' : 'Possibly contains';
    return { key, verb, why: reason && reason.toLowerCase() !== key ? ` (${reason})` : '' };
  });
  const lines = findings.map(({ key, verb, why }) => {
    const alike = findings.filter((other) => other.key === key || (why && other.why === why && other.verb === verb));
    return `${verb} ${listWords(
      alike.map((other) => other.key),
      'and',
    )}${why}`;
  });
  return [...new Set(lines)];
}

export function describeExclusion(dish: Tagged, key: ExclusionKey): string {
  return describeExclusions(dish, [key])[0];
}

/** Neither a menu nor a photo can show that a food is absent, so this never says "safe" or "free of". */
export function describeAbsence(keys: readonly ExclusionKey[], source: 'menu' | 'photo' = 'menu'): string {
  const where = source === 'menu' ? 'found in the menu text' : 'recognized in the photo';
  return `No ${listWords(keys, 'or')} ${where}; ask about ingredients and cross-contact.`;
}

const SPOKEN_EXCLUSIONS: Record<ExclusionKey, readonly string[]> = {
  pork: ['pork', 'lard'],
  seafood: ['fish', 'shellfish'],
  dairy: ['dairy'],
  nuts: ['nuts', 'peanuts'],
};

/** One sentence to put to the restaurant's staff. */
export function askTheServer(dishName: string, keys: readonly ExclusionKey[]): string {
  const foods = keys.flatMap((key) => SPOKEN_EXCLUSIONS[key]);
  return `Does the ${dishName} contain or touch any ${listWords(foods, 'or')}, sauces and cooking oil included?`;
}

/** For a Top 3 that exclusions have cut short. */
export function describeShortList(count: number): string {
  if (count === 0) return 'No dishes fit your exclusions';
  return count === 1 ? 'Only 1 dish fits your exclusions' : `Only ${count} dishes fit your exclusions`;
}
