import type { DishEntry, IngredientTable } from '../../../schema';

// prettier-ignore
export const VIETNAMESE_COMPONENTS: IngredientTable = {
  phoBroth: { name: 'pho broth', role: 'liquid', grams: 550, of: { beefStock: 95, fishSauce: 2, sugar: 1, beefFat: 1, onion: 1 } },
  lemongrassMarinade: { name: 'lemongrass marinade', role: 'sauce', grams: 30, of: { fishSauce: 30, sugar: 28, oil: 22, lemongrass: 12, garlic: 8 } },
};

/** Vietnamese dishes. */
// prettier-ignore
export const VIETNAMESE_DISHES: DishEntry[] = [
  { name: 'Pho', aliases: 'pho bo, pho tai, pho chin, pho tai nam, pho tai chin, beef pho, pho noodle soup, 越南河粉, フォー', course: 'main', parts: { riceNoodles: 330, beef: 130, phoBroth: 580, beanSprouts: 60, onion: 25, basil: 6 }, swap: 'beef' },
  { name: 'Pho dac biet', aliases: 'special pho, house special pho, combination pho, pho xe lua, pho bo vien', course: 'main', parts: { riceNoodles: 330, beef: 70, brisket: 55, tripe: 30, groundBeef: 45, phoBroth: 580, beanSprouts: 60 }, mayContain: { pork: 'the meatballs often have pork' } },
  { name: 'Pho ga', aliases: 'chicken pho, mien ga', course: 'main', parts: { riceNoodles: 330, chicken: 140, chickenStock: 560, fishSauce: 14, beanSprouts: 60, onion: 25 } },
  { name: 'Pho chay', aliases: 'vegetarian pho, vegetable pho, vegan pho, tofu pho, veggie pho', course: 'main', parts: { riceNoodles: 330, friedTofu: 75, vegetableStock: 540, stirFryVegetables: 120, beanSprouts: 50 }, mayContain: { seafood: 'often made with fish sauce' } },
  { name: 'Pho xao', aliases: 'hu tieu xao, mi xao, pho ap chao, mi xao gion', course: 'main', parts: { riceNoodles: 340, beef: 120, stirFryVegetables: 150, thaiStirFrySauce: 55, oil: 36 }, swap: 'beef' },
  { name: 'Bun bo Hue', aliases: 'hue noodle soup', course: 'main', parts: { riceNoodles: 320, braisedBeef: 90, porkKnuckle: 60, luncheonMeat: 25, phoBroth: 550, shrimpPaste: 6, oil: 12, beanSprouts: 50 } },
  { name: 'Bun rieu', aliases: 'bun rieu cua, bun mam, bun oc, bun ca, bun moc', course: 'main', parts: { riceNoodles: 310, crab: 45, groundPork: 45, friedTofu: 35, tomato: 80, egg: 25, porkBoneBroth: 500, shrimpPaste: 6, oil: 8 } },
  { name: 'Hu tieu', aliases: 'hu tieu nam vang, kuy teav, phnom penh noodles, banh canh, banh canh cua', course: 'main', parts: { riceNoodles: 300, pork: 70, shrimp: 45, squid: 25, porkBoneBroth: 520, fishSauce: 12, beanSprouts: 50, oil: 8 } },
  { name: 'Mi Quang', aliases: 'cao lau', course: 'main', parts: { riceNoodles: 300, pork: 80, shrimp: 45, porkBoneBroth: 150, peanut: 16, fishSauce: 12, lettuce: 50, oil: 14 } },
  { name: 'Vermicelli bowl', aliases: 'vermicelli salad, bun ga nuong, bun tom nuong, bun bo xao, bo bun, bun bo nam bo, vermicelli noodle bowl', course: 'main', parts: { riceNoodles: 270, chickenThigh: 150, lemongrassMarinade: 25, lettuce: 50, cucumber: 35, beanSprouts: 35, pickledVegetables: 30, peanut: 14, nuocCham: 70 }, swap: 'chickenThigh' },
  { name: 'Bun thit nuong', aliases: 'bun thit nuong cha gio, bun cha gio, bun nem nuong, bun dac biet', course: 'main', parts: { riceNoodles: 270, pork: 140, lemongrassMarinade: 25, ricePaper: 10, oil: 8, lettuce: 50, beanSprouts: 35, pickledVegetables: 30, peanut: 14, nuocCham: 70 } },
  { name: 'Bun cha', aliases: 'bun cha ha noi', course: 'main', parts: { riceNoodles: 260, groundPork: 100, porkBelly: 55, nuocCham: 130, lettuce: 60, pickledVegetables: 35 }, mayContain: { nuts: 'often has peanuts' } },
  { name: 'Com tam', aliases: 'broken rice, com suon, com tam suon bi cha, com suon nuong, com thit nuong', course: 'main', parts: { rice: 290, porkChop: 160, lemongrassMarinade: 25, friedEgg: 45, pickledVegetables: 35, cucumber: 35, nuocCham: 50 }, swap: 'porkChop' },
  { name: 'Com ga', aliases: 'com ga nuong, com dia, ga nuong, ga roti', course: 'main', parts: { rice: 290, chickenThigh: 190, lemongrassMarinade: 28, pickledVegetables: 35, cucumber: 35, nuocCham: 50 }, swap: 'chickenThigh' },
  { name: 'Com chien', aliases: 'com rang, vietnamese fried rice', course: 'main', parts: { rice: 380, chineseSausage: 35, shrimp: 50, egg: 55, peas: 30, fishSauce: 12, oil: 32 } },
  { name: 'Banh mi', aliases: 'bahn mi, vietnamese sandwich, vietnamese baguette, バインミー', course: 'main', parts: { baguette: 115, pork: 95, lemongrassMarinade: 15, mayonnaise: 18, pickledVegetables: 45, cucumber: 25, cilantro: 4 }, swap: 'pork', mayContain: { pork: 'usually spread with pork pâté', dairy: 'often made with butter' } },
  { name: 'Banh mi dac biet', aliases: 'banh mi thit, banh mi thit nguoi, classic banh mi, banh mi cha lua', course: 'main', parts: { baguette: 115, ham: 45, luncheonMeat: 40, pate: 25, mayonnaise: 16, fishSauce: 3, pickledVegetables: 45, cucumber: 25 }, mayContain: { dairy: 'often made with butter' } },
  { name: 'Summer rolls', aliases: 'goi cuon, fresh rolls, fresh spring rolls, salad rolls, rice paper rolls, rouleau de printemps, rouleaux de printemps, sommerrollen, 生春巻き', course: 'starter', parts: { ricePaper: 22, riceNoodles: 60, shrimp: 45, lettuce: 30, beanSprouts: 20, peanutSauce: 40 }, swap: 'shrimp', pieces: 2, mayContain: { pork: 'the filling often has pork', seafood: 'often made with fish sauce' } },
  { name: 'Cha gio', aliases: 'nem ran, nems, imperial rolls, vietnamese spring rolls, vietnamese egg rolls', course: 'starter', parts: { ricePaper: 28, groundPork: 75, shrimp: 18, glassNoodles: 25, carrot: 20, oil: 20, nuocCham: 40 }, pieces: 4 },
  { name: 'Nem nuong', aliases: 'nem lui, nem nuong cuon', course: 'starter', parts: { groundPork: 120, lemongrassMarinade: 18, ricePaper: 18, lettuce: 35, peanutSauce: 30 }, pieces: 3 },
  { name: 'Chao tom', aliases: 'sugarcane shrimp', course: 'starter', parts: { shrimp: 120, lard: 8, sugar: 6, nuocCham: 35, lettuce: 30 }, pieces: 3, mayContain: { nuts: 'often has peanuts' } },
  { name: 'Banh xeo', aliases: 'vietnamese crepe, vietnamese pancake, banh khot', course: 'main', parts: { riceFlour: 65, coconutMilk: 55, pork: 55, shrimp: 50, beanSprouts: 100, oil: 28, lettuce: 55, nuocCham: 55 } },
  { name: 'Banh cuon', aliases: 'banh uot, banh beo, banh bot loc', course: 'starter', parts: { riceNoodles: 200, groundPork: 50, luncheonMeat: 30, friedOnion: 8, nuocCham: 55, beanSprouts: 35 } },
  { name: 'Shaking beef', aliases: 'bo luc lac, luc lac, lok lak', course: 'main', parts: { sirloin: 210, onion: 55, bellPepper: 45, watercress: 35, thaiStirFrySauce: 40, oil: 20 }, sides: { rice: 220 }, mayContain: { dairy: 'often made with butter' } },
  { name: 'Bo kho', aliases: 'vietnamese beef stew', course: 'main', parts: { braisedBeef: 165, carrot: 90, phoBroth: 300, oil: 12 }, sides: { baguette: 100 } },
  { name: 'Bo la lot', aliases: 'beef in betel leaf, bo nuong la lot', course: 'starter', parts: { groundBeef: 130, lemongrassMarinade: 16, peanut: 8, nuocCham: 35 }, pieces: 6, mayContain: { pork: 'often has minced pork' } },
  { name: 'Lemongrass chicken', aliases: 'ga xao sa ot, xao sa ot, lemongrass and chilli, ga kho gung', course: 'main', parts: { chickenThigh: 210, onion: 65, bellPepper: 45, lemongrassMarinade: 45, oil: 12 }, sides: { rice: 220 }, swap: 'chickenThigh' },
  { name: 'Ca kho to', aliases: 'caramelized fish, clay pot catfish, ca kho', course: 'main', parts: { catfish: 220, fishSauce: 22, sugar: 24, oil: 12 }, sides: { rice: 220 }, mayContain: { pork: 'often has pork in it' } },
  { name: 'Thit kho', aliases: 'thit kho trung, caramelized pork, suon ram', course: 'main', parts: { porkBelly: 130, pork: 50, egg: 55, fishSauce: 20, sugar: 20, coconutWater: 90 }, sides: { rice: 220 } },
  { name: 'Cha ca', aliases: 'cha ca la vong, turmeric dill fish', course: 'main', parts: { catfish: 190, riceNoodles: 190, dill: 15, scallion: 40, peanut: 16, oil: 22, nuocCham: 45 }, mayContain: { dairy: 'often marinated in yogurt' } },
  { name: 'Canh chua', aliases: 'vietnamese sour soup', course: 'main', parts: { catfish: 140, chickenStock: 430, pineapple: 55, tomato: 65, okra: 35, beanSprouts: 45, fishSauce: 15, sugar: 14 }, sides: { rice: 200 }, swap: 'catfish' },
  { name: 'Goi ga', aliases: 'vietnamese chicken salad, vietnamese salad, goi, goi ngo sen, goi tom, bo tai chanh', course: 'starter', parts: { chicken: 110, cabbage: 150, carrot: 35, peanut: 16, friedOnion: 8, nuocCham: 60 }, swap: 'chicken' },
  { name: 'Ca ri ga', aliases: 'vietnamese curry', course: 'main', parts: { chickenThigh: 180, coconutMilk: 150, chickenStock: 120, sweetPotato: 90, carrot: 45, fishSauce: 12, curryPowder: 6, oil: 10 }, sides: { rice: 220 }, swap: 'chickenThigh' },
  { name: 'Xoi', aliases: 'xoi man, xoi ga', course: 'main', parts: { stickyRice: 260, chicken: 50, chineseSausage: 30, friedOnion: 10, driedShrimp: 6, oil: 8 }, mayContain: { nuts: 'often has peanuts' } },
  { name: 'Che', aliases: 'che ba mau, che thai, three colour dessert, che chuoi', course: 'dessert', parts: { coconutMilk: 85, mungBeans: 45, kidneyBeans: 35, tapioca: 14, sugar: 35 }, mayContain: { nuts: 'often has peanuts', dairy: 'often has evaporated milk' } },
];
