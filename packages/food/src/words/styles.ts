import type { Grams } from '../schema';

export interface Style {
  words: string;
  /** How much bigger or smaller the portion is before calibration. */
  portion?: number;
  /** The same for the meat alone. */
  protein?: number;
  /** What the preparation puts on 170 g of food, unless the plate has it already. */
  adds?: Grams;
  /** What a diner is told about the size. */
  note?: string;
}

// prettier-ignore
const styles = {
  kids: { words: 'kid, kiddie, kiddo, child, children, childrens, lil, little ones, infantil, ninos, enfant, bambini, kinder, kinderen, 儿童, お子様, キッズ', portion: 0.55, note: "a child's portion" },
  junior: { words: 'jr, junior', portion: 0.7, note: 'a junior portion' },
  senior: { words: 'senior, sr, senioren', portion: 0.75, note: 'a smaller portion' },
  half: { words: 'half, half order, half portion, half size, demi, media racion, mezza, halbe, halber, halbes, meia, halve, 半份, ハーフ', portion: 0.6, note: 'a half portion' },
  quarter: { words: 'quarter, qtr, cuarto, viertel', portion: 0.7 },
  mini: { words: 'mini, baby size, bite size, taster, tasting, shooter, ミニ', portion: 0.6, note: 'a mini portion' },
  small: { words: 'small, sm, sml, petite, petit, little, smaller, pequeno, pequena, chico, piccolo, piccola, klein, kleine, kleiner, 小份, 小盛', portion: 0.72, note: 'a small portion' },
  side: { words: 'side, side of, side order, a la carte', portion: 0.65 },
  starter: { words: 'starter, appetizer, appetiser, app, tapa, snack', portion: 0.8 },
  lunch: { words: 'lunch, luncheon, lunch size, almuerzo, midi, mittags, ランチ', portion: 0.82, note: 'a lunch portion' },
  light: { words: 'light, lite, lighter, skinny, low fat, fat free, low cal, low carb, reduced fat, healthy, fit, lean, ligero, leger, leicht', portion: 0.8 },
  cup: { words: 'cup, taza, tasse', portion: 0.7, note: 'a cup' },
  slice: { words: 'slice, by the slice, rebanada, trancio' },
  single: { words: 'single, each, ea, per piece', portion: 0.85 },
  individual: { words: 'individual, personal, indy' },
  medium: { words: 'medium, med, regular, reg, mediano, mediana' },
  large: { words: 'large, lg, lrg, big, grande, grand, gross, grosse, grosser, groot, grote, 大份, 大盛', portion: 1.25, note: 'a large portion' },
  giant: { words: 'giant, jumbo, xl, extra large, monster, mega, colossal, huge, king size, mammoth, ultimate, 特盛', portion: 1.25 },
  full: { words: 'full, full order, full size, entree', portion: 1.1 },
  whole: { words: 'whole, entero, entier, intero', portion: 1.1 },
  family: { words: 'family, family style, family size, party, for two, for 2, to share, sharing, sharer, shareable, para dos, pour deux, bucket', portion: 1.8, note: 'the whole sharing portion' },
  double: { words: 'double, dbl, doble, doppio, doppel, dubbele, duplo, twin, ダブル', protein: 1.7 },
  triple: { words: 'triple, triplo', protein: 2.2 },
  dinner: { words: 'dinner, meal, supper, plate, 定食, 套餐, セット', portion: 1.1 },
  platter: { words: 'platter, basket, feast, tower, board', portion: 1.2 },
  combo: { words: 'combo, combination, duo, trio, sampler, assorted, assortment, mixed, combinado, surtido, misto, mista, mixte, 拼盘, 盛り合わせ', portion: 1.1 },
  deluxe: { words: 'deluxe, supreme, works, stacked, super, hearty', portion: 1.1 },
  shortStack: { words: 'short stack', portion: 0.7 },
  bites: { words: 'bites, poppers, popcorn, sticks, fingers, strips, nuggets, tips' },
  only: { words: 'only, plain, naked, simply, alone' },
  glutenFree: { words: 'gluten free, gf, gluten friendly, sin gluten, sans gluten, senza glutine, glutenfrei' },
  thin: { words: 'thin, thin crust' },
  deep: { words: 'deep dish, thick crust, stuffed crust', portion: 1.25 },
  boneless: { words: 'boneless' },
  boneIn: { words: 'bone in, on the bone' },
  fried: {
    words: `fried, deep fried, crispy, crunchy, breaded, battered, beer battered, hand breaded, crumbed, panko, tempura, golden fried,
      frito, frita, empanizado, empanado, rebozado, frit, panee, fritto, fritta, fritti, impanato, frittiert, paniert, panierte, paniertes,
      knusprig, knusprige, panado, gefrituurd, gefrituurde, krokante, 炸, 酥, 揚げ, フライ`,
    adds: { breading: 50 },
  },
  crusted: { words: 'crusted, encrusted, en croute, in crosta', adds: { breading: 25 } },
  sauteed: {
    words: `sauteed, saute, pan fried, pan seared, seared, pan roasted, stir fried, wok fried, wok tossed, sizzling, salteado, salteada,
      poele, poelee, saltato, saltati, gebraten, gebratene, gebratener, gebratenes, gebakken, 炒, 煎, 爆, 炒め`,
    adds: { oil: 10 },
  },
  grilled: {
    words: `grilled, chargrilled, charbroiled, broiled, charred, flame grilled, wood grilled, wood fired, blackened, griddled, a la plancha,
      a la parrilla, a la brasa, grille, grillee, alla griglia, grigliato, grigliata, gegrillt, gegrillte, gegrilltes, grelhado, grelhada,
      gegrild, gegrilde, 烤, 焼き, 焼, グリル`,
  },
  roasted: { words: 'roasted, roast, baked, oven baked, oven roasted, rotisserie, asado, asada, al horno, roti au four, rotie, al forno, arrosto, gebacken, assado, no forno, 焗' },
  steamed: { words: 'steamed, poached, boiled, raw, chilled, al vapor, vapeur, al vapore, gedampft, cozido, gestoomd, 蒸, 清蒸, 白灼, 蒸し', portion: 0.92 },
  braised: { words: 'braised, stewed, slow cooked, confit, guisado, estofado, braise, brasato, geschmort, gestoofd, 炖, 焖, 红烧, 卤, 煮' },
  smoked: { words: 'smoked, smoky, smokehouse, ahumado, fume, affumicato, gerauchert, gerookte, defumado, 熏, 燻製' },
  creamy: { words: 'creamy, creamed, cremoso, cremosa, cremeux, cremig, romig, romige', adds: { cream: 40 } },
  cheesy: { words: 'cheesy, melt, gratin, au gratin, gratinado, gratine, uberbacken', adds: { cheese: 35 } },
  buttered: { words: 'buttered, buttery', adds: { butter: 12 } },
  glazed: { words: 'glazed, sticky, candied, caramelized, caramelised', adds: { sugar: 12 } },
  loaded: { words: 'loaded, fully loaded, dirty, smothered', adds: { cheese: 30, sourCream: 20 } },
  stuffed: { words: 'stuffed, relleno, rellena, farci, ripieno, ripieni, gefullt, gefullte, recheado, gevulde', portion: 1.15 },
  spicy: { words: 'spicy, hot, fiery, picante, piccante, epice, scharf, pittig, 辣, 麻辣, 辛' },
} satisfies Record<string, Style>;

export type StyleId = keyof typeof styles;
export const STYLES: Readonly<Record<StyleId, Style>> = styles;
