import type { Course } from '@menu-calories/core';
import { getFood, type Food } from '../foods';
import type { DishEntry, Role } from '../schema';
import { FAMILIES, type FamilyId } from '../words/families';
import type { Head } from './head';
import { isCentrepiece } from './kinds';

const COURSE_ALONE: Partial<Record<Role, Course>> = {
  cheese: 'starter',
  sweet: 'dessert',
  liquid: 'drink',
  sauce: 'extra',
  cookingFat: 'extra',
};
/** An ingredient ordered by itself comes bigger than when it is one of several. */
const LEAST_GRAMS_ALONE: Partial<Record<Role, number>> = { vegetable: 150, fruit: 150, cheese: 90, liquid: 250 };
export const CENTREPIECE_GRAMS = 170;

/** The plainest dish of a family. */
export function familyEntry(id: FamilyId): DishEntry {
  const { name, course, parts } = FAMILIES[id];
  return { name, course, parts, swap: Object.keys(parts).find((part) => isCentrepiece(getFood(part))) };
}

/** What a diner gets for a name that is only an ingredient. */
function ingredientEntry(food: Food): DishEntry {
  const { id, name, grams, role } = food;
  if (isCentrepiece(food)) {
    return {
      name,
      course: 'main',
      parts: { [id]: Math.max(CENTREPIECE_GRAMS, grams), oil: 12 },
      sides: { roastPotato: 160, vegetables: 100 },
    };
  }
  const parts = { [id]: Math.max(LEAST_GRAMS_ALONE[role] ?? 0, grams), ...(role === 'vegetable' && { oil: 8 }) };
  return { name, course: COURSE_ALONE[role] ?? 'side', parts };
}

/** A vegetable that is a course of its own comes roasted or fried, and far bigger than as a side. */
export function vegetableEntry({ id, name }: Food, course: 'main' | 'starter'): DishEntry {
  return course === 'main'
    ? { name, course, parts: { [id]: 280, oil: 28 }, sides: { rice: 150 } }
    : { name, course, parts: { [id]: 200, oil: 22 } };
}

export function entryOf({ term, course, familyWord, food }: Head): DishEntry {
  if (course && term.dish) return term.dish;
  return familyWord ? familyEntry(familyWord) : ingredientEntry(food!);
}
