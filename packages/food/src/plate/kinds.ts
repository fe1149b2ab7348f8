import { CURED_MEATS } from '../data/ingredients/curedMeats';
import { MEATS } from '../data/ingredients/meats';
import { POULTRY } from '../data/ingredients/poultry';
import { SEAFOOD } from '../data/ingredients/seafood';
import { getFood, type Food } from '../foods';

/** Ingredients that stand in for each other. The first of each line is the general word for the rest. */
const KINDS = [
  'chicken chickenBreast chickenThigh chickenLeg chickenWing roastChicken groundChicken friedChicken breadedChicken',
  'beef steak sirloin ribeye filetMignon stripSteak flankSteak skirtSteak tBone primeRib roastBeef brisket shortRib braisedBeef groundBeef beefPatty sirloinRaw oxtail',
  'pork porkChop porkLoin porkTenderloin porkShoulder pulledPork porkBelly porkRibs groundPork porkKnuckle charSiu carnitas',
  'lamb lambChop lambShank lambLeg groundLamb',
  'turkey groundTurkey',
  'duck duckBreast',
  'sausage italianSausage bratwurst smokedSausage breakfastSausage hotDogSausage chickenSausage turkeySausage beefSausage',
  'fish whiteFish cod haddock halibut seaBass seaBream snapper sole tilapia catfish trout swordfish mahiMahi monkfish batteredFish',
  'salmon salmonRaw smokedSalmon',
  'tuna tunaRaw cannedTuna',
  'crab imitationCrab',
  'squid friedSquid',
  'egg friedEgg scrambledEgg eggWhite',
  'tofu silkenTofu friedTofu',
  'bread wholeWheatBread ryeBread sourdough baguette ciabatta focaccia brioche burgerBun hotDogBun subRoll dinnerRoll bagel englishMuffin croissant',
  'pasta eggPasta wholeWheatPasta filledPasta gnocchi',
  'noodles eggNoodles ramenNoodles udon soba riceNoodles glassNoodles',
  'rice brownRice stickyRice sushiRice pilafRice friedRice mexicanRice coconutRice wildRice',
  'flourTortilla cornTortilla tacoShell',
  'potato bakedPotato roastPotato mashedPotato fries potatoWedges hashBrowns homeFries taterTots sweetPotatoFries',
  'beans blackBeans pintoBeans kidneyBeans whiteBeans refriedBeans bakedBeans',
  'lettuce butterLettuce romaine mixedGreens',
  'dressing vinaigrette caesarDressing ranch blueCheeseDressing thousandIsland honeyMustard sesameDressing',
  'mayonnaise aioli spicyMayo tartarSauce remoulade burgerSauce',
  'oil oliveOil sesameOil peanutOil truffleOil',
  'breading batter tempuraBatter breadcrumbs',
  'iceCream chocolateIceCream frozenYogurt',
].map((line) => line.split(' '));

export const KIN_IDS = KINDS.flat();
const KIND_OF = new Map(KINDS.flatMap((ids) => ids.map((id) => [id, ids[0]] as const)));

export function kindOf(food: Food): string {
  return KIND_OF.get(food.id) ?? (food.role === 'cheese' ? 'cheese' : food.id);
}

export function isMeat(food: Food): boolean {
  const isFlesh = (id: string) =>
    id in MEATS || id in CURED_MEATS || id in SEAFOOD || (id in POULTRY && !/egg/i.test(id));
  return food.role !== 'sauce' && food.role !== 'liquid' && [...food.madeOf].some(isFlesh);
}

/** A protein that a dish is built round, unlike bacon or an egg on top. */
export function isCentrepiece(food: Food): boolean {
  return food.role === 'protein' && food.grams >= 70 && kindOf(food) !== 'egg';
}

const UNCOATED: Readonly<Record<string, string>> = {
  friedChicken: 'chickenBreast',
  breadedChicken: 'chickenBreast',
  batteredFish: 'whiteFish',
  friedSquid: 'squid',
};
const COATED = ['breading', 'batter', 'tempuraBatter', ...Object.keys(UNCOATED)];

export function isCoating(food: Food): boolean {
  return COATED.some((id) => food.madeOf.has(id));
}

/** The meat or fish inside a fried food, which is about three quarters of its weight. */
export function withoutCoating(food: Food, grams: number): { food: Food; grams: number } | undefined {
  return Object.hasOwn(UNCOATED, food.id) ? { food: getFood(UNCOATED[food.id]), grams: 0.75 * grams } : undefined;
}

/** One piece, where a menu counts them: "3 eggs", "2 pancakes". */
// prettier-ignore
export const PIECE_GRAMS: Readonly<Record<string, number>> = {
  egg: 50, friedEgg: 48, scrambledEgg: 60, eggWhite: 33, bacon: 11, turkeyBacon: 12, backBacon: 25, sausage: 40, breakfastSausage: 30,
  pancake: 80, shrimp: 14, scallop: 28, oyster: 18, meatball: 45, porkChop: 140, lambChop: 55, chickenWing: 32, chickenBreast: 140,
  chickenThigh: 90, beefPatty: 100, falafel: 25, biscuit: 70, bread: 35, flourTortilla: 40, cornTortilla: 26, iceCream: 70,
};
