import type { IngredientTable } from '../../schema';

// prettier-ignore
export const SEASONINGS: IngredientTable = {
  herbs: { name: 'herbs', role: 'seasoning', grams: 3, of: { parsley: 1, basil: 1 }, aliases: 'fresh herbs, fines herbes, tarragon, sage, marjoram, bay leaf, chervil, shiso, curry leaves, lime leaves, methi, fenugreek, pandan, lavender, hierbas, herbes, estragon, sauge, erbe, salvia, kräuter, salbei, bärlauch, ervas, kruiden, ハーブ, 大葉' },
  basil: { name: 'basil', role: 'seasoning', grams: 3, fdcId: 172232, per100g: [23, 3.15, 2.65, 0.64], aliases: 'thai basil, holy basil, albahaca, basilic, basilico, basilikum, manjericão, basilicum, 罗勒, 九層塔, バジル' },
  cilantro: { name: 'cilantro', role: 'seasoning', grams: 3, fdcId: 169997, per100g: [23, 2.13, 3.67, 0.52], aliases: 'coriander, coriandre, coriandolo, koriander, coentro, dhania, 香菜, パクチー' },
  parsley: { name: 'parsley', role: 'seasoning', grams: 3, fdcId: 170416, per100g: [36, 2.97, 6.33, 0.79], aliases: 'perejil, persil, prezzemolo, petersilie, salsinha, peterselie, パセリ' },
  mint: { name: 'mint', role: 'seasoning', grams: 3, fdcId: 173475, per100g: [44, 3.29, 8.41, 0.73], aliases: 'peppermint, menta, hierbabuena, menthe, minze, hortelã, pudina, 薄荷, ミント' },
  dill: { name: 'dill', role: 'seasoning', grams: 2, fdcId: 172233, per100g: [43, 3.46, 7.02, 1.12], aliases: 'eneldo, aneth, aneto, dille' },
  rosemary: { name: 'rosemary', role: 'seasoning', grams: 1, fdcId: 173473, per100g: [131, 3.31, 20.7, 5.86], aliases: 'romero, romarin, rosmarino, rosmarin, alecrim, rozemarijn' },
  thyme: { name: 'thyme', role: 'seasoning', grams: 1, fdcId: 173470, per100g: [101, 5.56, 24.4, 1.68], aliases: 'tomillo, thym, timo, thymian, tomilho, tijm' },
  oregano: { name: 'oregano', role: 'seasoning', grams: 1, fdcId: 171328, per100g: [265, 9, 68.9, 4.28], aliases: 'origan, origano, orégãos' },
  chives: { name: 'chives', role: 'seasoning', grams: 3, fdcId: 169994, per100g: [30, 3.27, 4.35, 0.73], aliases: 'cebollino, ciboulette, erba cipollina, schnittlauch, cebolinho, bieslook, 韭菜, ニラ' },
  lemongrass: { name: 'lemongrass', role: 'seasoning', grams: 6, fdcId: 168573, per100g: [99, 1.82, 25.3, 0.49], aliases: 'citronnelle, zitronengras, sereh, 香茅, レモングラス' },
  spices: { name: 'spices', role: 'seasoning', grams: 3, of: { cumin: 1, paprika: 1, blackPepper: 1 }, aliases: 'seasoning, garam masala, five spice, ras el hanout, berbere, cardamom, clove, star anise, allspice, sumac, old bay, tajín, togarashi, especias, épices, spezie, gewürze, especiarias, 五香, スパイス' },
  salt: { name: 'salt', role: 'seasoning', grams: 1, fdcId: 173468, per100g: [0, 0, 0, 0], aliases: 'sea salt, sal, sel, fleur de sel, salz, zout, 盐, 鹽, 塩' },
  blackPepper: { name: 'black pepper', role: 'seasoning', grams: 1, fdcId: 170931, per100g: [251, 10.4, 64, 3.26], aliases: 'pepper, peppercorn, sichuan pepper, pimienta, poivre, pepe, pfeffer, pimenta, peper, 胡椒, 黑椒, 花椒' },
  cumin: { name: 'cumin', role: 'seasoning', grams: 2, fdcId: 170923, per100g: [375, 17.8, 44.2, 22.3], aliases: 'caraway, comino, cumino, kreuzkümmel, kümmel, cominho, komijn, jeera, 孜然, クミン' },
  paprika: { name: 'paprika', role: 'seasoning', grams: 2, fdcId: 171329, per100g: [282, 14.1, 54, 12.9], aliases: 'smoked paprika, cayenne, chili powder, chilli powder, gochugaru, pimentón, espelette' },
  curryPowder: { name: 'curry powder', role: 'seasoning', grams: 4, fdcId: 170924, per100g: [325, 14.3, 55.8, 14], aliases: '咖喱粉, カレー粉' },
  turmeric: { name: 'turmeric', role: 'seasoning', grams: 2, fdcId: 172231, per100g: [312, 9.68, 67.1, 3.25], aliases: 'cúrcuma, kurkuma, haldi, ターメリック' },
  cinnamon: { name: 'cinnamon', role: 'seasoning', grams: 1, fdcId: 171320, per100g: [247, 3.99, 80.6, 1.24], aliases: 'canela, cannelle, cannella, zimt, kaneel, 肉桂, シナモン' },
  nutmeg: { name: 'nutmeg', role: 'seasoning', grams: 1, fdcId: 171326, per100g: [525, 5.84, 49.3, 36.3], aliases: 'nuez moscada, muscade, noix de muscade, noce moscata, muskat, muskatnuss, noz moscada, nootmuskaat, 肉豆蔻, ナツメグ' },
  saffron: { name: 'saffron', role: 'seasoning', grams: 1, fdcId: 170934, per100g: [310, 11.4, 65.4, 5.85], aliases: 'azafrán, safran, zafferano, açafrão, saffraan, kesar, サフラン' },
  vanilla: { name: 'vanilla', role: 'seasoning', grams: 2, fdcId: 173471, per100g: [288, 0.06, 12.6, 0.06], aliases: 'vanilla bean, vainilla, vanille, vaniglia, baunilha, バニラ' },
  zaatar: { name: "za'atar", role: 'seasoning', grams: 5, of: { oregano: 1, sesame: 1 }, aliases: 'zatar, zahtar' },
  dukkah: { name: 'dukkah', role: 'topping', grams: 10, of: { hazelnut: 5, sesame: 3, cumin: 2 }, contains: ['nuts'], aliases: 'duqqa, dukka' },
};
