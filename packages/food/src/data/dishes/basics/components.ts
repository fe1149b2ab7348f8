import type { IngredientTable } from '../../../schema';

// prettier-ignore
export const BASICS_COMPONENTS: IngredientTable = {
  cheesecakeSlice: { name: 'cheesecake', role: 'sweet', grams: 150, fdcId: 172711, per100g: [321, 5.5, 25.5, 22.5], contains: ['dairy'] },
  brownieSquare: { name: 'brownie', role: 'sweet', grams: 70, fdcId: 174949, per100g: [466, 6.2, 50.2, 29.1], contains: ['dairy'] },
  poundCakeCrumb: { name: 'butter cake', role: 'base', grams: 80, of: { flour: 27, butter: 23, sugar: 26, eggRaw: 24 }, contains: ['dairy'] },
  sweetYeastDough: { name: 'sweet dough', role: 'base', grams: 90, of: { flour: 58, milk: 18, butter: 10, sugar: 8, eggRaw: 6 }, contains: ['dairy'] },
  muffinCrumb: { name: 'muffin batter', role: 'base', grams: 110, of: { flour: 38, sugar: 22, oil: 14, eggRaw: 11, milk: 15 }, contains: ['dairy'] },
  doughnutDough: { name: 'fried dough', role: 'base', grams: 65, fdcId: 172758, per100g: [421, 6.14, 47.9, 22.7], contains: ['dairy'] },
  danishDough: { name: 'Danish pastry dough', role: 'base', grams: 80, of: { croissant: 9, sugar: 1 }, contains: ['dairy'] },
  shortbreadDough: { name: 'shortbread dough', role: 'base', grams: 40, of: { flour: 52, butter: 32, sugar: 16 }, contains: ['dairy'] },
  mousseBase: { name: 'whipped cream base', role: 'sweet', grams: 80, of: { cream: 60, eggRaw: 25, sugar: 15 }, contains: ['dairy'] },
  tapiocaPearls: { name: 'tapioca pearls', role: 'topping', grams: 60, of: { tapioca: 45, water: 42, brownSugar: 13 }, aliases: 'boba pearls, popping boba' },
};
