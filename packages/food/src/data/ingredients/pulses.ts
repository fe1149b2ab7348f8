import type { IngredientTable } from '../../schema';

// prettier-ignore
export const PULSES: IngredientTable = {
  beans: { name: 'beans', role: 'side', grams: 120, of: { blackBeans: 1, pintoBeans: 1 }, aliases: 'frijol, frijoles, alubias, judías, habichuelas, porotos, haricots, fagioli, bohnen, feijão, bonen' },
  blackBeans: { name: 'black beans', role: 'side', grams: 120, fdcId: 175237, per100g: [132, 8.86, 23.7, 0.54], aliases: 'frijoles negros, caraotas, haricots noirs, feijão preto, 黑豆' },
  pintoBeans: { name: 'pinto beans', role: 'side', grams: 120, fdcId: 173796, per100g: [143, 9.01, 26.2, 0.65], aliases: 'borlotti, borlotti beans' },
  kidneyBeans: { name: 'kidney beans', role: 'side', grams: 120, fdcId: 175242, per100g: [127, 8.67, 22.8, 0.5], aliases: 'red beans, haricots rouges, kidneybohnen' },
  whiteBeans: { name: 'white beans', role: 'side', grams: 120, fdcId: 175249, per100g: [139, 9.73, 25.1, 0.35], aliases: 'cannellini, cannellini beans, navy beans, haricot beans, haricots blancs, flageolets, fabes, weisse bohnen, witte bonen' },
  butterBeans: { name: 'butter beans', role: 'side', grams: 120, fdcId: 173802, per100g: [115, 7.8, 20.9, 0.38], aliases: 'lima beans, garrofón' },
  favaBeans: { name: 'fava beans', role: 'side', grams: 120, fdcId: 173798, per100g: [110, 7.6, 19.6, 0.4], aliases: 'broad beans, fava, habas, fèves, tuinbonen, 蚕豆, そら豆' },
  blackEyedPeas: { name: 'black-eyed peas', role: 'side', grams: 120, fdcId: 175252, per100g: [116, 7.73, 20.8, 0.53], aliases: 'black eyed beans, pigeon peas, gandules, feijão fradinho' },
  refriedBeans: { name: 'refried beans', role: 'side', grams: 140, of: { pintoBeans: 80, water: 13, oil: 7 }, mayContain: { pork: 'often made with lard' }, aliases: 'frijoles refritos, refritos' },
  bakedBeans: { name: 'baked beans', role: 'side', grams: 130, fdcId: 175182, per100g: [94, 4.75, 21.1, 0.37], mayContain: { pork: 'often made with bacon' }, aliases: 'bbq beans' },
  chickpeas: { name: 'chickpeas', role: 'protein', grams: 120, fdcId: 173799, per100g: [164, 8.86, 27.4, 2.59], aliases: 'garbanzo, garbanzo beans, pois chiches, ceci, kichererbsen, grão de bico, kikkererwten, chana, channa, 鹰嘴豆, ひよこ豆' },
  lentils: { name: 'lentils', role: 'protein', grams: 140, fdcId: 175254, per100g: [114, 9.02, 19.5, 0.38], aliases: 'lentejas, lentilles, lenticchie, linsen, lentilhas, linzen, masoor, 扁豆, レンズ豆, beluga lentils' },
  splitPeas: { name: 'split peas', role: 'protein', grams: 140, fdcId: 175257, per100g: [116, 8.34, 20.5, 0.39], aliases: 'pois cassés, spliterwten, toor' },
  mungBeans: { name: 'mung beans', role: 'protein', grams: 120, fdcId: 175255, per100g: [105, 7.02, 19.2, 0.38], aliases: 'moong, 绿豆, 綠豆' },
  redBeanPaste: { name: 'red bean paste', role: 'sweet', grams: 45, fdcId: 173729, per100g: [237, 3.8, 55, 0.03], aliases: 'adzuki, azuki, anko, 豆沙, 红豆, 紅豆, あんこ, 小豆' },
  hummus: { name: 'hummus', role: 'sauce', grams: 60, fdcId: 174289, per100g: [237, 7.78, 15, 17.8], aliases: 'houmous, hommus, humus, hoummos, フムス' },
  lentilsDry: { name: 'dried red lentils', role: 'protein', grams: 60, fdcId: 174284, per100g: [358, 23.9, 63.1, 2.17] },
};
