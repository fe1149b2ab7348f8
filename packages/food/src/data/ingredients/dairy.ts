import type { IngredientTable } from '../../schema';

// prettier-ignore
export const DAIRY: IngredientTable = {
  milk: { name: 'milk', role: 'liquid', grams: 120, fdcId: 171265, per100g: [61, 3.15, 4.8, 3.25], contains: ['dairy'], aliases: 'whole milk, steamed milk, dairy, lactose, leche, lait, milch, vollmilch, leite, melk, doodh, susu, al latte, di latte, 奶, 牛奶, 鲜奶, 鮮奶, 牛乳, ミルク' },
  skimMilk: { name: 'skim milk', role: 'liquid', grams: 120, fdcId: 171269, per100g: [34, 3.37, 4.96, 0.08], contains: ['dairy'], aliases: 'skimmed milk, nonfat milk, low fat milk, semi skimmed milk, lactose free milk, leche desnatada, lait écrémé, magermilch' },
  buttermilk: { name: 'buttermilk', role: 'liquid', grams: 30, fdcId: 170874, per100g: [40, 3.31, 4.79, 1.07], contains: ['dairy'], aliases: 'kefir, babeurre, buttermilch, karnemelk, latticello' },
  cream: { name: 'cream', role: 'sauce', grams: 40, fdcId: 170859, per100g: [340, 2.84, 2.84, 36.1], contains: ['dairy'], aliases: 'heavy cream, double cream, clotted cream, creamed, nata, natas, crème, panna, sahne, rahm, obers, creme de leite, kookroom, malai, kaymak, ashta, 奶油, 忌廉, クリーム, 生クリーム' },
  lightCream: { name: 'light cream', role: 'sauce', grams: 30, fdcId: 171255, per100g: [131, 3.13, 4.3, 11.5], contains: ['dairy'], aliases: 'single cream, half and half, creamer' },
  whippedCream: { name: 'whipped cream', role: 'topping', grams: 25, fdcId: 170860, per100g: [257, 3.2, 12.5, 22.2], contains: ['dairy'], aliases: 'chantilly, crème chantilly, crème fouettée, nata montada, panna montata, schlagsahne, schlagobers, slagroom, ホイップ' },
  sourCream: { name: 'sour cream', role: 'sauce', grams: 30, fdcId: 171257, per100g: [198, 2.44, 4.63, 19.4], contains: ['dairy'], aliases: 'soured cream, crema, crema agria, crema mexicana, crème aigre, panna acida, sauerrahm, saure sahne, schmand, zure room, smetana, 酸奶油, サワークリーム' },
  cremeFraiche: { name: 'crème fraîche', role: 'sauce', grams: 30, of: { cream: 2, sourCream: 1 }, contains: ['dairy'] },
  yogurt: { name: 'yogurt', role: 'sauce', grams: 60, fdcId: 171284, per100g: [61, 3.47, 4.66, 3.25], contains: ['dairy'], aliases: 'yoghurt, yogourt, yogur, yaourt, joghurt, iogurte, dahi, curd, 酸奶, 優格, ヨーグルト' },
  greekYogurt: { name: 'Greek yogurt', role: 'protein', grams: 150, fdcId: 170903, per100g: [73, 9.95, 3.94, 1.92], contains: ['dairy'], aliases: 'greek yoghurt, skyr, quark, kwark, topfen, fromage blanc, fromage frais' },
  condensedMilk: { name: 'condensed milk', role: 'sweet', grams: 30, fdcId: 171275, per100g: [321, 7.91, 54.4, 8.7], contains: ['dairy'], aliases: 'leche condensada, lechera, lait concentré, leite condensado, khoya, mawa, rabri, 炼乳, 煉乳, 炼奶, 煉奶, 練乳' },
  evaporatedMilk: { name: 'evaporated milk', role: 'liquid', grams: 30, fdcId: 171276, per100g: [134, 6.81, 10, 7.56], contains: ['dairy'], aliases: 'leche evaporada, kondensmilch, 淡奶' },
  milkPowder: { name: 'milk powder', role: 'seasoning', grams: 15, fdcId: 170876, per100g: [496, 26.3, 38.4, 26.7], contains: ['dairy'], aliases: 'powdered milk, malted milk, leche en polvo' },
  butter: { name: 'butter', role: 'cookingFat', grams: 12, fdcId: 173410, per100g: [717, 0.85, 0.06, 81.1], contains: ['dairy'], aliases: 'buttered, buttery, brown butter, mantequilla, beurre, beurre noisette, burro, manteiga, boter, roomboter, makhan, makhani, tereyagi, 黄油, 黃油, 牛油, バター' },
  ghee: { name: 'ghee', role: 'cookingFat', grams: 12, fdcId: 173412, per100g: [876, 0.28, 0, 99.5], contains: ['dairy'], aliases: 'clarified butter, desi ghee, niter kibbeh, smen, butterschmalz, 酥油, ギー' },
  garlicButter: { name: 'garlic butter', role: 'cookingFat', grams: 18, of: { butter: 9, garlic: 1 }, contains: ['dairy'], aliases: "herb butter, café de paris, maître d'hôtel, beurre d'ail, kräuterbutter, knoblauchbutter, kruidenboter" },
  oatMilk: { name: 'oat milk', role: 'liquid', grams: 120, fdcId: 2257046, per100g: [48, 0.8, 5.1, 2.75], aliases: "oat drink, leche de avena, lait d'avoine, latte di avena, hafermilch, havermelk, rice milk, 燕麦奶, 燕麥奶, オーツミルク" },
  soyMilk: { name: 'soy milk', role: 'liquid', grams: 120, fdcId: 172446, per100g: [54, 3.27, 6.28, 1.75], aliases: 'soya milk, soy yogurt, leche de soja, lait de soja, latte di soia, sojamilch, sojamelk, 豆浆, 豆漿, 豆奶, 豆乳' },
  almondMilk: { name: 'almond milk', role: 'liquid', grams: 120, fdcId: 174832, per100g: [15, 0.4, 1.31, 0.96], contains: ['nuts'], aliases: "cashew milk, nut milk, macadamia milk, leche de almendras, lait d'amande, latte di mandorla, mandelmilch, amandelmelk, 杏仁奶, アーモンドミルク" },
  plantMilk: { name: 'plant-based milk', role: 'liquid', grams: 120, of: { oatMilk: 1, soyMilk: 1 }, mayContain: { nuts: 'may be made from almonds or cashews' }, aliases: 'plant milk, vegan milk, non dairy milk, dairy free milk, vegan yogurt, vegan cream, vegan sour cream, vegan crema, vegan ice cream, leche vegetal, lait végétal' },
  coconutMilk: { name: 'coconut milk', role: 'sauce', grams: 100, fdcId: 170173, per100g: [197, 2.02, 2.81, 21.3], aliases: 'leche de coco, lait de coco, latte di cocco, kokosmilch, leite de coco, kokosmelk, santan, 椰奶, 椰浆, 椰漿, 椰汁, ココナッツミルク' },
  coconutCream: { name: 'coconut cream', role: 'sauce', grams: 40, fdcId: 170580, per100g: [330, 3.63, 6.65, 34.7], aliases: 'cream of coconut, coconut yogurt, coconut yoghurt, crema de coco, crème de coco, kokoscreme' },
};
