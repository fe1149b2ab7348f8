import type { IngredientTable } from '../../schema';

// prettier-ignore
export const PLANT_PROTEINS: IngredientTable = {
  tofu: { name: 'tofu', role: 'protein', grams: 150, fdcId: 172475, per100g: [144, 17.3, 2.78, 8.72], aliases: 'bean curd, dau hu, dau phu, tahu, dubu, 豆腐, 豆干, 豆皮, 腐竹, とうふ, 湯葉' },
  silkenTofu: { name: 'silken tofu', role: 'protein', grams: 150, fdcId: 172449, per100g: [61, 7.17, 1.18, 3.69], aliases: 'soft tofu, 嫩豆腐, 豆花' },
  friedTofu: { name: 'fried tofu', role: 'protein', grams: 130, fdcId: 172451, per100g: [270, 18.8, 8.86, 20.2], aliases: 'crispy tofu, tofu puff, aburaage, atsuage, 油豆腐, 厚揚げ, 油揚げ' },
  tempeh: { name: 'tempeh', role: 'protein', grams: 110, fdcId: 172467, per100g: [195, 19.9, 7.62, 11.4], aliases: 'tempe' },
  seitan: { name: 'seitan', role: 'protein', grams: 120, fdcId: 169068, per100g: [290, 23, 9, 18], aliases: 'wheat gluten, mock duck, mock meat, mock chicken, 面筋, 麵筋, 素鸡, 素雞, 素肉' },
  edamame: { name: 'edamame', role: 'vegetable', grams: 70, fdcId: 168411, per100g: [121, 11.9, 8.91, 5.2], aliases: 'soybean, soya bean, 毛豆, 枝豆' },
  veggiePatty: { name: 'veggie patty', role: 'protein', grams: 110, fdcId: 174287, per100g: [177, 15.7, 14.3, 6.3], mayContain: { dairy: 'some patties hold cheese', nuts: 'some patties hold nuts' }, aliases: 'vegetable patty, bean patty, black bean patty, garden patty' },
  plantMeat: { name: 'plant-based meat', role: 'protein', grams: 110, fdcId: 169067, per100g: [197, 21, 8, 9], aliases: 'beyond meat, beyond patty, impossible meat, impossible patty, vegan patty, vegan meat, vegan chicken, vegan beef, vegan sausage, veggie sausage, vegetarian sausage, vegan chorizo, soy chorizo, soyrizo, vegan ham, vegan pepperoni, vegan meatball, vegan fish, vegan tuna, vegan shrimp, soy protein, quorn, heura, 大豆ミート' },
  plantBacon: { name: 'plant-based bacon', role: 'topping', grams: 25, fdcId: 172439, per100g: [309, 11.7, 5.31, 29.5], aliases: 'vegan bacon, veggie bacon, tempeh bacon, tofu bacon, coconut bacon, mushroom bacon, shiitake bacon, zucchini bacon, eggplant bacon, carrot bacon, seitan bacon, facon' },
  veganCheese: { name: 'vegan cheese', role: 'cheese', grams: 35, of: { coconutOil: 22, cornstarch: 22, water: 56 }, mayContain: { nuts: 'often made from cashews' }, aliases: 'dairy free cheese, non dairy cheese, plant based cheese, vegan mozzarella, vegan cheddar, vegan feta, vegan parmesan, vegan cream cheese, vegan ricotta, daiya, violife, queso vegano, fromage végétal, veganer käse' },
  cashewCream: { name: 'cashew cream', role: 'sauce', grams: 35, of: { cashew: 1, water: 1 }, contains: ['nuts'], aliases: 'cashew cheese, cashew crema, cashew ricotta, cashew queso, almond ricotta, almond cheese, nut cheese, macadamia cheese' },
  falafel: { name: 'falafel', role: 'protein', grams: 120, fdcId: 172455, per100g: [333, 13.3, 31.8, 17.8], aliases: "felafel, ta'ameya, ファラフェル" },
  natto: { name: 'natto', role: 'protein', grams: 45, fdcId: 172443, per100g: [211, 19.4, 12.7, 11], aliases: '納豆, 纳豆' },
  proteinPowder: { name: 'protein powder', role: 'protein', grams: 30, fdcId: 173180, per100g: [352, 78.1, 6.25, 1.56], contains: ['dairy'], aliases: 'whey, whey protein, casein' },
};
