import { DISHES, INGREDIENTS } from '@menu-calories/food';
import type { Dice } from './dice';
import { ENGLISH, HAN, NAME_WORDS, OTHER_LANGUAGES, type Language } from './phrases';

export type Casing = 'upper' | 'title' | 'sentence' | 'lower';

const isLatin = (text: string): boolean => /^[\p{Script=Latin} '&-]+$/u.test(text);
const spellingsOf = (entries: readonly { name: string; aliases?: string }[]): { english: string[]; any: string[] } => ({
  english: entries.map((entry) => entry.name).filter(isLatin),
  any: entries.flatMap((entry) => entry.aliases?.split(/,\s*/) ?? []).filter(isLatin),
});
const DISH_NAMES = spellingsOf(DISHES);
const INGREDIENT_NAMES = spellingsOf(Object.values(INGREDIENTS));
const SMALL_WORDS = /^(with|w\/|w\.|in|on|and|or|of|a|de|con|y|al|la|mit|und|et|au|aux|di|e)$/;

const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function setCase(text: string, casing: Casing): string {
  if (casing === 'upper') return text.toUpperCase();
  if (casing === 'lower') return text.toLowerCase();
  if (casing === 'sentence')
    return capitalise(text.toLowerCase().replace(/\. \p{L}/gu, (start) => start.toUpperCase()));
  return capitalise(text.replace(/\S+/g, (word) => (SMALL_WORDS.test(word) ? word : capitalise(word))));
}

/** The voice of one practice menu: its language, how often its names are unknown to us, and how it writes prices. */
export class Wording {
  readonly language: Language;
  private readonly strangeness: number;
  private readonly wordiness: number;
  private readonly listsOnly: boolean;
  private readonly priceFormat: (whole: number, cents: string) => string;

  constructor(private readonly dice: Dice) {
    this.language = dice.chance(0.68) ? ENGLISH : dice.pick(OTHER_LANGUAGES);
    this.strangeness = dice.pick([0.05, 0.1, 0.2, 0.4, 0.7]);
    this.wordiness = dice.pick([1, 1, 2, 2, 3, 4]);
    this.listsOnly = dice.chance(0.4);
    this.priceFormat = dice.pick<(whole: number, cents: string) => string>([
      (whole, cents) => `$${whole}.${cents}`,
      (whole, cents) => `${whole}.${cents}`,
      (whole, cents) => `${whole}.${cents}`,
      (whole, cents) => `${whole},${cents} €`,
      (whole, cents) => `£${whole}.${cents}`,
      (whole) => `$${whole}`,
      (whole) => `${whole}`,
      (whole) => `${whole}0`,
      (whole) => `${whole}0/-`,
    ]);
  }

  private known(names: { english: string[]; any: string[] }): string {
    return this.dice.pick(this.dice.chance(this.language === ENGLISH ? 0.85 : 0.15) ? names.english : names.any);
  }

  private invented(): string {
    return this.dice.times(2, 4, () => this.dice.pick(NAME_WORDS.syllables)).join('');
  }

  ingredient(): string {
    return this.dice.chance(this.strangeness / 3) ? this.invented() : this.known(INGREDIENT_NAMES);
  }

  dishName(): string {
    const { dice } = this;
    const dish = (): string => this.known(DISH_NAMES);
    if (dice.chance(this.strangeness)) {
      return dice.pick([
        () => dice.pick(NAME_WORDS.fanciful),
        () => `${dice.pick(NAME_WORDS.before)} ${dice.pick(NAME_WORDS.fanciful)}`,
        () => dice.times(1, 3, () => this.invented()).join(' '),
        () => `${this.invented()} ${dish()}`,
        () => `${this.ingredient()} ${this.invented()}`,
      ])();
    }
    const link = dice.pick(this.language.links);
    return dice.pick([
      dish,
      dish,
      dish,
      () => this.ingredient(),
      () => `${this.ingredient()} ${dish()}`,
      () => `${dice.pick(NAME_WORDS.before)} ${dish()}`,
      () => `${dice.pick(NAME_WORDS.before)} ${this.ingredient()}`,
      () => `${dish()} ${dice.pick(NAME_WORDS.after)}`,
      () => `${this.ingredient()} ${link} ${this.ingredient()}`,
      () => `${dish()} ${link} ${this.ingredient()}`,
      () =>
        dice.chance(0.5)
          ? `${this.invented()} (${dish()})`
          : `${dish()} (${this.ingredient()} or ${this.ingredient()})`,
      () =>
        `${dish()} ${link} ${this.ingredient()}${dice.pick([' &', ',', ` ${this.language.and}`, ' +'])} ${this.ingredient()}`,
    ])();
  }

  longName(): string {
    const { dice, language } = this;
    return `${this.dishName()} ${dice.pick(language.links)} ${this.ingredientList(3)}`;
  }

  hanName(): string {
    return [HAN.cooking, HAN.foods, HAN.forms].map((part) => this.dice.pick(part)).join('');
  }

  ingredientList(most: number, separator = ', '): string {
    const parts = this.dice.times(1, most, () => this.ingredient());
    const last =
      parts.length > 1 && this.dice.chance(0.5) ? ` ${this.dice.pick([this.language.and, '&'])} ${parts.pop()}` : '';
    return parts.join(separator) + last;
  }

  description(separator: string): string {
    const { dice, language } = this;
    if (this.listsOnly) return this.ingredientList(2 + 2 * this.wordiness, separator);
    const clauses = dice.times(1, this.wordiness, (index) => {
      const subject =
        index === 0 && dice.chance(0.6) ? `${dice.chance(0.3) ? this.known(DISH_NAMES) : this.ingredient()} ` : '';
      return `${subject}${dice.pick(language.openers)} ${this.ingredientList(3)}`;
    });
    return clauses.join(dice.pick([', ', '. ', ' ']));
  }

  heading(): string {
    const { dice } = this;
    if (dice.chance(0.12)) return dice.chance(0.5) ? this.invented() : this.known(DISH_NAMES);
    return `${dice.chance(0.12) ? `${dice.pick(NAME_WORDS.before)} ` : ''}${dice.pick(this.language.headings)}`;
  }

  restaurant(): string {
    const { dice } = this;
    const kind = dice.pick(['', '', 'Grill', 'Café', 'Kitchen', 'Restaurant', 'House', 'Pizza', 'Burger', 'Sushi Bar']);
    return setCase(
      `${dice.pick([this.invented(), dice.pick(NAME_WORDS.fanciful), this.ingredient()])} ${kind}`.trim(),
      'title',
    );
  }

  prose(fewest: number, most: number): string {
    return capitalise(this.dice.times(fewest, most, () => this.dice.pick(this.language.prose)).join(' '));
  }

  price(): string {
    return this.priceFormat(this.dice.whole(2, 32), this.dice.pick(['00', '50', '95', '99', '25']));
  }
}
