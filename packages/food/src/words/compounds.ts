import type { ExclusionKey } from '@menu-calories/core';

/** Phrases in which an allergen word means something else. */
export const LOOKALIKES: Readonly<Record<ExclusionKey, string>> = {
  pork: `moo shu, moo shoo, moo goo, ground hog, guinea pig, coppa gelato, pesce porco, lomo saltado, lomo de res, lomo de bacalao,
    lomo de salmon, lomo de atun, lomo de merluza, lombo de bacalhau, hawaiian roll, hawaiian bun, hawaiian poke, hog island,
    bife de chorizo, tonkatsu sauce, tocino de cielo, tocinillo de cielo, glamorgan sausage, chicharron de pescado, beef rib, lamb rib, short rib, prime rib, rib eye, rib steak, 牛排骨, 羊排骨, 牛五花, 牛肉末, 牛肉丝, 牛肉片, 牛肉丸, 牛肉饼, 牛肉碎, 鸡肉丝, 鸡肉片,
    羊肉片, 牛里脊, 鸡里脊, 牛ロース, ロースト, チキンカツ, 牛カツ, ビーフカツ, エビカツ, カツオ, 河豚`,
  seafood: `oyster mushroom, king oyster, oyster cracker, oyster blade, chicken oyster, lobster mushroom, abalone mushroom, crab apple,
    eggplant caviar, aubergine caviar, caviar d aubergine, cowboy caviar, texas caviar, scalloped, cape cod chips, roe deer, rabo de toro,
    cola de toro, broccoli rape, cime di rape, prosciutto crudo, jamon crudo, swedish fish, fromage rape, emmental rape, gruyere rape, parmesan rape, comte rape, chocolat rape, coco rape, en polvo, kombu dashi, ブラウニー, 海鲜菇, 海鲜酱, bloody caesar, oesterzwam, austernpilz,
    austernpilze, seta de ostra, 鱼香, 杏鲍菇, 鲍鱼菇, 蟹味菇, 蚝菇, 螺丝, スイカ`,
  dairy: `butter lettuce, butter leaf, butter bean, butter squash, apple butter, pumpkin butter, cocoa butter, shea butter, sun butter,
    fruit butter, fromage de tete, ranch water, te helado, cafe helado, cream of coconut, cream of tartar, cream soda, cream sherry, cream ale, creme de cassis, creme de menthe, creme de cacao, bean curd,
    tiger milk, leche de tigre, balsamic cream, crema di balsamico, creme de balsamique, creme de marron, head cheese, milk fed,
    romano bean, romano pepper, carciofi romano, salsa bufala, burrito, burro grande, 椰奶, 豆奶, 奶白菜, バターナッツ`,
  nuts: `water chestnut, chestnut mushroom, tiger nut, noix de coco, noix de muscade, noix de saint jacques, noix de st jacques,
    noix de veau, noce moscata, noce di cocco, nuez moscada, nuez de coco, noz moscada, butter nut squash, dough nut, coco nut,
    noisette d agneau, ovos moles, beurre noisette, pommes noisette, noisette of lamb, lamb noisette, kokosnuss, muskatnuss, kokosnoot, nootmuskaat, pecan smoked,
    pecan wood, pecanwood, ココナッツ, ドーナッツ, バターナッツ`,
};

export interface Substitute {
  key: ExclusionKey;
  /** What it is made of instead: "turkey" in "turkey bacon" and in "salchicha de pavo". */
  madeOf: string;
  products: string;
  /** The pair may be a list of two things where another food follows, as in "turkey bacon club". */
  loose?: true;
}

const MEATLESS = `vegan, vegano, vegana, vegane, veganer, veganes, vegetarian, vegetariano, vegetarisch, vegetarische, vegetal, plant based,
  plant, meatless, meat free, mock, faux, fake, tempeh, seitan, beyond, impossible, quorn, 素`;
const CURED = 'bacon, ham, jamon, jambon, schinken, prosciutto, presunto, pancetta, speck, rasher, 培根, 火腿';
const SAUSAGES = `sausage, chorizo, salami, pepperoni, kielbasa, andouille, bratwurst, wurst, hot dog, dog, frank, frankfurter, link,
  hot link, mortadella, bologna, salchicha, saucisse, salsiccia, linguica, meatball, ribs, back ribs, spare rib, chop, belly, 香肠`;
const CUTS =
  'terrine, rillettes, pate, schnitzel, katsu, carnitas, al pastor, char siu, chashu, crackling, chicharron, lomo, lombo, secreto';

const MILKS = 'milk, leche, lait, milch, leite, melk, ミルク, 奶';
const CREAMS = 'cream, creme, crema, yogurt, yoghurt, joghurt';
const RED_MEATS = `beef, all beef, lamb, veal, venison, bison, duck, res, ternera, cordero, boeuf, agneau, veau, canard, manzo,
  agnello, vitello, rind, rinder, kalb, kalbs, lamm, rund, runder, 牛, 牛肉`;

// prettier-ignore
export const SUBSTITUTES: readonly Substitute[] = [
  { key: 'pork', madeOf: `${MEATLESS}, halal, kosher`, products: `pork, pulled pork, blt, ${CURED}, ${SAUSAGES}, ${CUTS}` },
  { key: 'pork', madeOf: RED_MEATS, products: `${SAUSAGES}, ${CUTS}` },
  { key: 'pork', madeOf: RED_MEATS, products: CURED, loose: true },
  { key: 'pork', madeOf: 'turkey, pavo, dinde, tacchino, pute, puten, peru, kalkoen, veggie, tofu', products: `${CURED}, ${SAUSAGES}`, loose: true },
  { key: 'pork', madeOf: 'chicken, pollo, poulet, volaille, geflugel, hahnchen, frango, kip, chicken apple, 鸡肉', products: SAUSAGES, loose: true },
  { key: 'pork', madeOf: 'chicken, pollo, turkey, tofu, jackfruit, cauliflower, tuna, salmon, mackerel, trout, vegetable, 鸡', products: `${CUTS}, belly` },
  { key: 'pork', madeOf: 'zucchini, courgette, eggplant, aubergine, coconut, carrot, shiitake', products: 'bacon', loose: true },
  { key: 'pork', madeOf: 'soy, soya, soja', products: 'chorizo, sausage, bacon', loose: true },
  { key: 'pork', madeOf: 'corn', products: 'ribs' },
  { key: 'seafood', madeOf: MEATLESS, products: 'fish, fish sauce, oyster sauce, tuna, shrimp, prawn, crab, crab cake, scallop, salmon, caviar, calamari, dashi, caesar' },
  {
    key: 'dairy',
    madeOf: 'vegan, vegano, vegana, vegane, veganer, veganes, vegetal, plant based, plant, dairy free, non dairy, nondairy, violife, daiya',
    products: `${MILKS}, ${CREAMS}, butter, ice cream, whipped cream, sour cream, latte, cheese, cream cheese, cheddar, mozzarella, parmesan, feta,
      ricotta, queso, fromage, kase, kaas, ranch, alfredo, tzatziki, gelato, pesto, caesar`,
  },
  {
    key: 'dairy',
    madeOf: `soy, soya, soja, soia, oat, hafer, avena, avoine, haver, coconut, coco, cocco, kokos, almond, cashew, rice, hemp, macadamia, nut,
      almendra, amande, mandorla, mandel, amandel, オーツ, ココナッツ, アーモンド, 椰, 燕麦, 杏仁`,
    products: `${MILKS}, latte`,
  },
  { key: 'dairy', madeOf: 'soya, soja, oat, coconut, coco, cocco, kokos, cashew', products: CREAMS, loose: true },
  { key: 'dairy', madeOf: 'cashew, tofu', products: 'cheese, ricotta, queso', loose: true },
  {
    key: 'dairy',
    madeOf: 'peanut, almond, cashew, pistachio, hazelnut, nut, sunflower, seed, cacahuete, cacahuate, mani, arachidi, amendoim, erdnuss, pinda, ピーナッツ',
    products: 'butter, beurre, mantequilla, burro, manteiga, kaas, バター',
  },
];
