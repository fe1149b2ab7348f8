import type { Dice } from './dice';
import type { HouseStyle } from './houseStyle';
import { block, picture, words } from './markup';
import { NAME_WORDS } from './phrases';
import { setCase, type Wording } from './wording';

/** How the items of a section are arranged. */
export interface ItemPlan {
  form: 'stacked' | 'runIn' | 'list' | 'grid' | 'row' | 'tiles';
  price: 'right' | 'leader' | 'inline' | 'afterDescription' | 'rightOfDescription' | 'below' | 'before' | 'none';
  /** The share of items that have a description. */
  described: number;
  script: 'latin' | 'han' | 'bilingualInline' | 'bilingualStacked';
  /** What stands between a run-in name and its description; "(" also closes. */
  joiner: string;
  separator: string;
  fullStop: string;
  indent: number;
  label: (index: number) => string;
  marked: number;
  calories: boolean;
  /** A weight or a count follows the name. */
  sized: number;
  /** Names run on as a sentence, with their sides. */
  wordy: boolean;
  /** The share of descriptions with a part in bold: "Dressings:", "Add chicken". */
  emphasised: number;
}

export function drawItemPlan(dice: Dice, style: HouseStyle): ItemPlan {
  const [prefix, suffix] = [dice.pick(['', '', '', 'A', 'C', '#']), dice.pick(['.', '.', '.', '', ')'])];
  return {
    form: dice.pick([
      'stacked',
      'stacked',
      'stacked',
      'stacked',
      'stacked',
      'stacked',
      'runIn',
      'runIn',
      'list',
      'list',
      'list',
      dice.pick(['grid', 'tiles']),
    ]),
    price: style.ragged
      ? dice.pick(['inline', 'inline', 'afterDescription', 'below', 'none'])
      : dice.pick([
          'right',
          'right',
          'right',
          'right',
          'leader',
          'leader',
          'inline',
          'inline',
          'afterDescription',
          'rightOfDescription',
          'none',
          dice.pick(['below', 'before']),
        ]),
    described: dice.pick([1, 1, 1, 0.85, 0.6, 0.3]),
    script: dice.chance(0.88) ? 'latin' : dice.pick(['han', 'bilingualInline', 'bilingualStacked']),
    joiner: dice.pick([' - ', ' – ', ': ', ' ', ' ', ' ', ' (', ' (', ' | ']),
    separator: dice.pick([', ', ', ', ', ', ', ', ' | ', ' / ', ' · ']),
    fullStop: dice.pick(['', '.']),
    indent: !style.ragged && dice.chance(0.15) ? dice.between(0.4, 1.6) : 0,
    label: dice.chance(0.22) ? (index) => `${prefix}${index}${suffix} ` : dice.chance(0.07) ? () => '• ' : () => '',
    marked: dice.pick([0, 0, 0.15, 0.5]),
    calories: dice.chance(0.07),
    sized: dice.pick([0, 0, 0, 0.08, 0.8]),
    wordy: dice.chance(0.08),
    emphasised: dice.pick([0, 0, 0.06, 0.06, 0.15, 0.6]),
  };
}

/** Sets the items of one printed menu. */
export class ItemSetter {
  private count: number;

  constructor(
    private readonly dice: Dice,
    private readonly wording: Wording,
    private readonly style: HouseStyle,
  ) {
    this.count = dice.pick([1, 1, dice.whole(2, 120)]);
  }

  private price(): string {
    return words('figure', this.wording.price(), this.style.price);
  }

  private name(plan: ItemPlan): string {
    const { dice, wording, style } = this;
    const latin = setCase(
      plan.wordy && plan.form === 'list' ? wording.longName() : wording.dishName(),
      style.name.casing,
    );
    const both = this.count % 40 < 20 ? `${wording.hanName()} ${latin}` : `${latin} ${wording.hanName()}`;
    const text = plan.script === 'han' ? wording.hanName() : plan.script === 'bilingualInline' ? both : latin;
    const mark = dice.chance(plan.marked) ? ` ${words('figure', dice.pick(NAME_WORDS.marks), 'font-size:.7em')}` : '';
    const size = dice.chance(plan.sized)
      ? ` ${words('figure', dice.pick(NAME_WORDS.sizes), dice.pick([style.name.css, 'font-size:.8em']))}`
      : '';
    const calories = plan.calories ? ` ${words('figure', `${dice.whole(15, 140)}0 Cal`, 'font-size:.8em')}` : '';
    return (
      words('figure', plan.label(this.count++), style.name.css) +
      words('name', text, style.name.css) +
      size +
      mark +
      calories
    );
  }

  private descriptionText(plan: ItemPlan): string {
    const { dice, wording } = this;
    if (plan.script === 'han') return dice.times(1, 4, () => wording.hanName()).join('、');
    const addOn = dice.chance(0.06) ? ` ${wording.language.add} ${wording.ingredient()} +${wording.price()}` : '';
    return setCase(wording.description(plan.separator), this.style.description.casing) + plan.fullStop + addOn;
  }

  private withPrice(plan: ItemPlan, content: string, price = this.price()): string {
    if (plan.price === 'none') return block('', content);
    if (plan.price === 'before') return block('display:flex;gap:1em', price, block('', content));
    if (plan.price === 'below') return block('', content) + block('', price);
    if (plan.price === 'inline' || plan.price === 'afterDescription')
      return block('', content, plan.indent ? ' - ' : ' ', price);
    const leader = block(
      `flex:1;min-width:1em;${plan.price === 'leader' ? 'border-bottom:.12em dotted;margin:0 .1em' : ''}`,
    );
    return block(
      `display:flex;align-items:${plan.price === 'right' ? 'baseline' : 'last baseline'}`,
      block('', content),
      leader,
      price,
    );
  }

  /** Sizes or proteins listed under a dish, each with its price. */
  private variants(plan: ItemPlan): string {
    const { dice, wording, style } = this;
    const [dash, bySize] = [dice.pick(['', '- ', '• ']), dice.chance(0.5)];
    const css = dice.pick([
      style.description.css,
      style.description.css,
      'font-size:.9em',
      'font-size:.85em;font-weight:700',
    ]);
    const option = (): string =>
      words(
        'description',
        dash + setCase(bySize ? dice.pick(wording.language.sizes) : wording.ingredient(), 'title'),
        css,
      );
    if (dice.chance(0.4)) return block('', ...dice.times(2, 3, () => `${option()} ${this.price()} &nbsp; `));
    return block(
      `padding-left:${dash || bySize ? dice.pick([0, 0.3]) : 1}em`,
      ...dice.times(2, 4, () => this.withPrice(plan, option())),
    );
  }

  /** A bold lead-in or remark at the end of a description. */
  private emphasis(): string {
    const { dice, wording } = this;
    const bold = (text: string): string =>
      words('description', setCase(text, dice.pick(['upper', 'sentence', 'sentence'])), 'font-weight:700');
    const remark = dice.pick([
      () =>
        `${bold(`${dice.pick([...wording.language.openers, ...wording.language.headings])}:`)} ${words('description', wording.ingredientList(5))}`,
      () => bold(`${wording.language.add} ${wording.ingredientList(2)} ${wording.price()}`),
      () => bold(`${wording.prose(2, 5)}!`),
    ])();
    return (dice.chance(0.75) ? '<br>' : ' ') + remark;
  }

  private stacked(plan: ItemPlan): string {
    const { dice, style } = this;
    const name = this.name(plan);
    const translation =
      plan.script === 'bilingualStacked' ? block('', words('description', this.wording.hanName())) : '';
    if (plan.form === 'list' ? dice.chance(0.93) : !dice.chance(plan.described))
      return this.withPrice(plan, name) + translation;
    const text = this.descriptionText(plan);
    const box = `${style.description.css}padding-left:${plan.indent}em;${style.ragged || plan.price === 'rightOfDescription' ? '' : 'padding-right:9%'}`;
    const description =
      words('description', plan.joiner === ' (' ? `(${text})` : text) +
      (dice.chance(plan.emphasised) ? this.emphasis() : '');
    if (dice.chance(0.05)) return block('', name) + block(box, description) + this.variants(plan);
    return ['afterDescription', 'rightOfDescription', 'below'].includes(plan.price)
      ? block('', name) + translation + block(box, this.withPrice(plan, description))
      : this.withPrice(plan, name) + translation + block(box, description);
  }

  private runIn(plan: ItemPlan): string {
    const name = this.name(plan);
    if (!this.dice.chance(plan.described)) return this.withPrice(plan, name);
    const bracketed = plan.joiner === ' (';
    const text = bracketed ? `(${this.wording.ingredientList(5)})` : this.descriptionText(plan);
    const description = words('description', text, this.style.description.css);
    if (plan.price === 'inline' && plan.joiner === ' ') return block('', name, ' ', this.price(), ' ', description);
    return this.withPrice(plan, name + (bracketed ? ' ' : plan.joiner) + description);
  }

  private grid(plan: ItemPlan, count: number): string {
    const { dice, wording } = this;
    const bySize = dice.chance(0.7);
    const titles = dice.times(2, 3, () =>
      words(
        'other',
        bySize ? dice.pick(wording.language.sizes) : setCase(wording.ingredient().split(' ')[0], 'title'),
        'font-size:.85em',
      ),
    );
    const row = (first: string, cells: string[]): string =>
      block(
        'display:flex',
        block('flex:1', first),
        ...cells.map((cell) => block('width:3.8em;text-align:right', cell)),
      );
    const described = dice.chance(0.4);
    const rows = Array.from({ length: count }, () => {
      const description = described
        ? block(this.style.description.css, words('description', this.descriptionText(plan)))
        : '';
      return row(
        this.name(plan) + description,
        titles.map(() => this.price()),
      );
    });
    return row('', titles) + rows.join('');
  }

  items(plan: ItemPlan, count: number): string {
    const { dice, style } = this;
    const repeat = (make: () => string): string[] => Array.from({ length: count }, make);
    const align = style.ragged ? `text-align:${style.ragged};` : '';
    if (plan.form === 'grid') return this.grid(plan, count);
    if (plan.form === 'row') {
      const cells = repeat(() => block('', this.name(plan), ' ', this.price()));
      return block(
        `display:flex;flex-wrap:wrap;gap:.2em ${dice.between(0.8, 2.5)}em;${align && 'justify-content:center'}`,
        ...cells,
      );
    }
    if (plan.form === 'tiles') {
      const tiles = repeat(() =>
        block(
          'text-align:center',
          picture(dice, 'height:5em;margin-bottom:.3em'),
          this.stacked({ ...plan, price: 'below', described: plan.described < 1 ? 0 : 1 }),
        ),
      );
      return block('display:grid;grid-template-columns:repeat(auto-fill,minmax(9em,1fr));gap:1em', ...tiles);
    }
    const gap = plan.form === 'list' ? style.itemGap * 0.6 : style.itemGap;
    return repeat(() => {
      const badge = dice.chance(0.015)
        ? block('', words('other', dice.pick(NAME_WORDS.badges), `color:${style.accent};font-size:.75em`))
        : '';
      const recolour = dice.chance(plan.marked / 4) ? `color:${style.accent};` : '';
      return block(
        `break-inside:avoid;margin-bottom:${gap}em;${align}${recolour}`,
        badge,
        plan.form === 'runIn' ? this.runIn(plan) : this.stacked(plan),
      );
    }).join('');
  }
}
