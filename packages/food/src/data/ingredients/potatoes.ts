import type { IngredientTable } from '../../schema';

// prettier-ignore
export const POTATOES: IngredientTable = {
  potato: { name: 'potato', role: 'side', grams: 170, fdcId: 170520, per100g: [86, 1.71, 20, 0.1], aliases: 'potatoes, new potatoes, boiled potatoes, baby potatoes, fingerling, patata, papa, pomme de terre, pommes de terre, pommes vapeur, patate, kartoffel, kartoffeln, salzkartoffeln, erdäpfel, batata, aardappel, aardappelen, krieltjes, aloo, alu, 土豆, 马铃薯, 馬鈴薯, 薯仔, じゃがいも, ポテト' },
  bakedPotato: { name: 'baked potato', role: 'side', grams: 260, fdcId: 170111, per100g: [93, 2.5, 21.2, 0.13], aliases: 'jacket potato, papa al horno, ofenkartoffel, folienkartoffel' },
  roastPotato: { name: 'roast potatoes', role: 'side', grams: 170, of: { bakedPotato: 93, oil: 7 }, aliases: 'roasted potatoes, roasties, patatas asadas, patatas panaderas, pommes grenaille, patate al forno, patate arrosto, rosmarinkartoffeln, batatas assadas, batata a murro' },
  mashedPotato: { name: 'mashed potato', role: 'side', grams: 200, fdcId: 168555, per100g: [113, 1.86, 16.8, 4.22], contains: ['dairy'], aliases: 'mashed potatoes, mash, potato purée, whipped potatoes, puré de papa, puré de patatas, pommes purée, purée de pommes de terre, purè di patate, kartoffelpüree, kartoffelbrei, kartoffelstampf, puré de batata, aardappelpuree, 土豆泥, マッシュポテト' },
  fries: { name: 'fries', role: 'side', grams: 150, fdcId: 169836, per100g: [289, 3.49, 37.2, 14], aliases: 'french fries, chips, shoestring fries, steak fries, curly fries, waffle fries, frites, pommes frites, patatas fritas, papas fritas, patatine, patatine fritte, patate fritte, fritten, batata frita, batatas fritas, friet, frietjes, patat, 薯条, 薯條, フライドポテト' },
  potatoWedges: { name: 'potato wedges', role: 'side', grams: 170, of: { bakedPotato: 1, fries: 1 }, aliases: 'wedges, jojos, kartoffelspalten, papas gajo' },
  hashBrowns: { name: 'hash browns', role: 'side', grams: 140, fdcId: 170036, per100g: [265, 3, 35.1, 12.5], aliases: '薯饼, 薯餅, ハッシュドポテト' },
  homeFries: { name: 'home fries', role: 'side', grams: 170, of: { potato: 88, onion: 4, oil: 8 }, aliases: 'breakfast potatoes, country potatoes, fried potatoes, sautéed potatoes, pommes sautées, gebakken aardappelen' },
  taterTots: { name: 'tater tots', role: 'side', grams: 140, fdcId: 173273, per100g: [272, 2.58, 28.9, 17], aliases: 'tots, potato puffs, pommes noisettes' },
  potatoChips: { name: 'potato chips', role: 'side', grams: 35, fdcId: 169677, per100g: [532, 6.39, 53.8, 34], aliases: 'crisps, kettle chips, batata palha, 薯片, ポテトチップス' },
  potatoGratin: { name: 'potato gratin', role: 'side', grams: 180, fdcId: 170442, per100g: [134, 5.06, 11.3, 7.59], contains: ['dairy'], aliases: 'scalloped potatoes, au gratin potatoes, dauphinoise, dauphinois, kartoffelgratin' },
  potatoSalad: { name: 'potato salad', role: 'side', grams: 150, fdcId: 169269, per100g: [143, 2.68, 11.2, 8.2], mayContain: { pork: 'sometimes made with bacon' } },
  sweetPotato: { name: 'sweet potato', role: 'side', grams: 160, fdcId: 170134, per100g: [90, 2.01, 20.7, 0.15], aliases: 'sweet potatoes, kumara, camote, boniato, patate douce, patata dolce, süsskartoffel, batata doce, zoete aardappel, 红薯, 地瓜, 番薯, さつまいも' },
  sweetPotatoFries: { name: 'sweet potato fries', role: 'side', grams: 150, of: { sweetPotato: 80, oil: 13, cornstarch: 7 }, aliases: 'yam fries, süsskartoffelpommes' },
  cassava: { name: 'cassava', role: 'side', grams: 160, fdcId: 169985, per100g: [160, 1.36, 38.1, 0.28], aliases: 'yuca, yucca, manioc, mandioca, aipim, macaxeira, 木薯' },
  taro: { name: 'taro', role: 'side', grams: 120, fdcId: 168486, per100g: [142, 0.52, 34.6, 0.11], aliases: 'malanga, dasheen, 芋头, 芋頭, 里芋' },
  yam: { name: 'yam', role: 'side', grams: 160, fdcId: 170072, per100g: [116, 1.49, 27.5, 0.14], aliases: 'ñame, igname, inhame, 山药, 山藥, 山芋, 長芋' },
  plantain: { name: 'plantain', role: 'side', grams: 130, fdcId: 169131, per100g: [155, 1.52, 41.4, 0.16], aliases: 'plátano macho, banane plantain, kochbanane, banana da terra' },
  friedPlantain: { name: 'fried plantain', role: 'side', grams: 120, fdcId: 168200, per100g: [236, 1.42, 40.8, 7.51], aliases: 'sweet plantain, maduros, plátano frito, tajadas' },
  potatoRaw: { name: 'raw potato', role: 'side', grams: 200, fdcId: 170026, per100g: [77, 2.05, 17.5, 0.09] },
  sweetPotatoRaw: { name: 'raw sweet potato', role: 'side', grams: 200, fdcId: 168482, per100g: [86, 1.57, 20.1, 0.05] },
};
