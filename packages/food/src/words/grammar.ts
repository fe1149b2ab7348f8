import type { ExclusionKey } from '@menu-calories/core';

/** Small words that say how the foods around them belong together. */
export const LINKS = {
  and: 'and, plus, y, et, e, ed, und, en',
  with: 'with, topped with, stuffed with, filled with, con, avec, mit, com, met, in, on, over, on a bed of, sur, auf, op, sobre, 配, 伴, 佐, 附',
  servedWith: `served with, comes with, come with, accompanied by, accompanied with, includes, include, including, served on the side,
    with a side of, and a side of, served over, served on a bed of, servido con, servida con, acompanado de, acompanada de, acompanado con,
    incluye, servi avec, servie avec, accompagne de, accompagnee de, servito con, servita con, serviert mit, dazu, servido com,
    acompanha, geserveerd met, 付き`,
  of: 'of, de, del, de la, di, d, al, alla, alle, allo, ai, a la, au, aux, du, do, da, vom, von, van',
  or: 'or, o, ou, oder, oppure, 或, または, 又は',
  choice:
    'choice of, choose, choose from, your choice, pick, select, a elegir, eleccion de, au choix, a scelta, nach wahl, wahlweise, keuze uit, naar keuze, a escolha, 任选',
  without:
    'without, no, not, hold the, minus, free of, free from, sin, sans, senza, ohne, sem, zonder, geen, 不含, 无, 不加',
  free: 'free, frei, vrij, 抜き, なし, 不使用',
  addOn: `add, adds, add on, addon, upgrade, sub, substitute, swap, supplement, make it, top it with, agrega, agregar, anade, anadir,
    suplemento, ajoutez, ajouter, aggiungi, aggiunta, supplemento, aufpreis, adicione, adicional, acrescente, 另加, 追加`,
  optional: `option, optional, optionally, available, request, requested, can be, can, ask, if you, possible, version, alternative, opcion,
    opcional, disponible, sur demande, su richiesta, auf wunsch, moglich, mogelijk, op verzoek`,
  mayContain:
    'may contain, might contain, traces, trace, puede contener, peut contenir, puo contenere, kann spuren, pode conter, kan sporen',
} as const;
export type Link = keyof typeof LINKS;

export interface Diet {
  words: string;
  /** Usual marks, for a menu with no legend. */
  codes: string;
  rulesOut: readonly ExclusionKey[];
}

export const DIETS: readonly Diet[] = [
  {
    words:
      'vegan, vegano, vegana, vegane, veganer, veganes, veganistisch, vegetalien, vegetalienne, 纯素, 全素, ヴィーガン, ビーガン',
    codes: 'VE VGN VN PB',
    rulesOut: ['pork', 'seafood', 'dairy'],
  },
  {
    words: `vegetarian, plant based, meatless, meat free, vegetariano, vegetariana, vegetarien, vegetarienne, vegetarisch, vegetarische, vegetarischer,
      素食, ベジタリアン`,
    // Menus disagree on whether VG is vegan, so it clears only what both readings rule out.
    codes: 'V VG VEG VT',
    rulesOut: ['pork', 'seafood'],
  },
  {
    words: 'dairy free, non dairy, nondairy, no dairy, milk free, milchfrei, sin lacteos, zuivelvrij',
    codes: 'DF',
    rulesOut: ['dairy'],
  },
  { words: 'nut free, no nuts, nussfrei, notenvrij, sin frutos secos', codes: 'NF', rulesOut: ['nuts'] },
  { words: 'halal, kosher, pork free, no pork, 清真', codes: '', rulesOut: ['pork'] },
];

/**
 * What a code may mean on a menu whose legend we did not see. Letters follow English initials and the Austrian and
 * German A-R scheme; numbers follow the order of the EU's list of 14 allergens and the UK's alphabetical one.
 */
export const UNEXPLAINED_CODES: Readonly<Record<ExclusionKey, string>> = {
  pork: 'P',
  seafood: 'F SF SH S CR MO B D R 2 3 4 5 8 14',
  dairy: 'D M MK L G 7',
  nuts: 'N CN TN PN P E H 5 8 10 13',
};

// prettier-ignore
export const NUMBER_WORDS: Readonly<Record<string, number>> = {
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, twelve: 12, dozen: 12,
  dos: 2, tres: 3, cuatro: 4, deux: 2, trois: 3, zwei: 2, drei: 3, twee: 2, drie: 3, dois: 2, duas: 2,
};

export const UNITS = {
  ounce: 'oz, ounce, onzas',
  pound: 'lb, lbs, pound, pounder',
  gram: 'g, gr, gm, gms, gram, grams, gramos, grammes, grammi, gramm, ml, 克',
  kilo: 'kg, kilo',
  inch: 'inch, inches',
  centimetre: 'cm',
  piece:
    'pc, pcs, piece, pce, ct, count, pz, pzs, pzas, piezas, pezzi, stk, stuck, stuks, uds, unidades, 个, 只, 件, 粒, 串, 貫, 本',
} as const;
export type Unit = keyof typeof UNITS;
