import type { IngredientTable } from '../../schema';

// prettier-ignore
export const FATS_AND_STOCKS: IngredientTable = {
  oil: { name: 'oil', role: 'cookingFat', grams: 12, fdcId: 172336, per100g: [884, 0, 0, 100], aliases: 'vegetable oil, canola oil, rapeseed oil, sunflower oil, palm oil, aceite, huile, olio, öl, óleo, olie' },
  oliveOil: { name: 'olive oil', role: 'cookingFat', grams: 12, fdcId: 171413, per100g: [884, 0, 0, 100], aliases: "evoo, extra virgin olive oil, aceite de oliva, aove, huile d'olive, olio d'oliva, olio evo, olivenöl, azeite, olijfolie, 橄榄油, オリーブオイル" },
  sesameOil: { name: 'sesame oil', role: 'cookingFat', grams: 5, fdcId: 171016, per100g: [884, 0, 0, 100], aliases: '麻油, 香油, ごま油' },
  peanutOil: { name: 'peanut oil', role: 'cookingFat', grams: 12, fdcId: 171410, per100g: [884, 0, 0, 100], contains: ['nuts'], aliases: "groundnut oil, huile d'arachide, erdnussöl, 花生油" },
  coconutOil: { name: 'coconut oil', role: 'cookingFat', grams: 12, fdcId: 171412, per100g: [892, 0, 0, 99.1], aliases: 'cocoa butter' },
  chiliOil: { name: 'chilli oil', role: 'cookingFat', grams: 10, of: { oil: 9, paprika: 1 }, aliases: 'chili oil, chile oil, chili crisp, chilli crisp, rayu, 红油, 紅油, 辣油, ラー油' },
  truffleOil: { name: 'truffle oil', role: 'cookingFat', grams: 6, of: { oliveOil: 1 } },
  lard: { name: 'lard', role: 'cookingFat', grams: 12, fdcId: 171401, per100g: [902, 0, 0, 100], contains: ['pork'], aliases: 'pork fat, bacon fat, bacon grease, manteca, saindoux, strutto, schmalz, schweineschmalz, banha, reuzel, 猪油, 豬油, ラード, 背脂' },
  beefFat: { name: 'beef fat', role: 'cookingFat', grams: 12, fdcId: 171400, per100g: [902, 0, 0, 100], aliases: 'tallow, dripping, suet, 牛脂' },
  duckFat: { name: 'duck fat', role: 'cookingFat', grams: 12, fdcId: 173572, per100g: [900, 0, 0, 99.8], aliases: 'goose fat, chicken fat, schmaltz, graisse de canard' },
  margarine: { name: 'margarine', role: 'cookingFat', grams: 12, fdcId: 172346, per100g: [717, 0.16, 0.7, 80.7], mayContain: { dairy: 'often made with milk solids' }, aliases: 'margarina, shortening' },
  veganButter: { name: 'vegan butter', role: 'cookingFat', grams: 12, of: { coconutOil: 4, water: 1 }, mayContain: { nuts: 'sometimes made from cashews' }, aliases: 'plant butter, dairy free butter' },
  water: { name: 'water', role: 'liquid', grams: 100, fdcId: 173647, per100g: [0, 0, 0, 0] },
  stock: { name: 'stock', role: 'liquid', grams: 250, of: { chickenStock: 1 }, mayContain: { pork: 'the stock may be made with pork' }, aliases: 'broth, bouillon, caldo, brodo, brühe, 高汤, 高湯, 上汤, 上湯' },
  chickenStock: { name: 'chicken stock', role: 'liquid', grams: 250, fdcId: 172884, per100g: [36, 2.52, 3.53, 1.2], aliases: 'chicken broth, hühnerbrühe' },
  beefStock: { name: 'beef stock', role: 'liquid', grams: 250, fdcId: 172883, per100g: [13, 1.97, 1.2, 0.09], aliases: 'beef broth, bone broth, veal stock, rinderbrühe' },
  vegetableStock: { name: 'vegetable stock', role: 'liquid', grams: 250, fdcId: 171583, per100g: [5, 0.24, 0.93, 0.07], aliases: 'vegetable broth, veggie broth, mushroom broth, kombu broth, kombu dashi, gemüsebrühe' },
  fishStock: { name: 'fish stock', role: 'liquid', grams: 250, fdcId: 172885, per100g: [16, 2.26, 0, 0.81], contains: ['seafood'], aliases: 'fish broth, seafood broth, seafood stock, shellfish stock, clam juice, clam broth, clamato, fumet, fischfond' },
  porkStock: { name: 'pork broth', role: 'liquid', grams: 300, of: { chickenStock: 97, lard: 3 }, contains: ['pork'], aliases: 'pork stock, pork bone broth, tonkotsu broth, 豚骨, 猪骨, 豬骨, とんこつ' },
  dashi: { name: 'dashi', role: 'liquid', grams: 200, of: { fishStock: 1, water: 1 }, contains: ['seafood'], aliases: 'dashi broth, bonito broth, tsuyu, mentsuyu, tentsuyu, 出汁, だし, ダシ' },
};
