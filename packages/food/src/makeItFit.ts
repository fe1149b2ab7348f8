import { isFood, midpoint, type Modification, type PlatePart, type UnrankedDish } from '@menu-calories/core';
import { findIngredient, nutrientsOf, type Food } from './foods';
import { capitalise } from './notes';
import { identify } from './plate/identify';
import { readItem } from './text/mentions';
import { isCentrepiece, isCoating, isMeat, kindOf, withoutCoating } from './plate/kinds';
import { roundTo } from './ranges';

interface Part extends PlatePart {
  food: Food;
}

/** Grams gained and lost. No two changes take from the same part, so any set of them adds up. */
interface Change {
  label: string;
  grams: { ingredientId: string; grams: number }[];
}

const MIN_CHANGES = 2;
const MAX_CHANGES = 4;
const WORTH_ASKING_KCAL = 30;
const FRIED_SIDES =
  /fries|wedges|hashBrowns|tots|chips|onionRings|gratin|macAndCheese|potatoSalad|mashed|friedPlantain/i;
/** All that a change can bring in. None holds an excluded food, so a change suits every diner. */
export const STAND_INS = { side: 'vegetables', bun: 'lettuce', meat: 'chickenBreast', pulse: 'chickpeas' } as const;

/** Doughs and wrappers that a kitchen cannot serve less of. */
const STRUCTURAL = /crust|pastry|wrapper|filo|flour$|masa|sponge|paper/i;

const COOKED_IN = /^(?:cream|lightCream|bechamel|coconutMilk|coconutCream)$|paste|base$|masala|marinade/i;
const SERVED_WITH = /whippedCream|sourCream|chocolateSauce|syrup|croutons|bread$|baguette|crackers|tortillaChips/i;
const MEATLESS = /veg|tofu|paneer|plant/i;

const take = (part: Part, share: number) => ({ ingredientId: part.ingredientId, grams: -part.grams * share });
const kcalDeltaOf = (change: Change) => nutrientsOf(change.grams).kcal;

function lighten(part: Part, plate: readonly Part[]): Change | undefined {
  const { food, name } = part;
  const hasProtein = plate.some((other) => isCentrepiece(other.food));
  const bare = withoutCoating(food, part.grams);
  if (bare) {
    return {
      label: 'Grilled instead of fried',
      grams: [take(part, 1), { ingredientId: bare.food.id, grams: bare.grams }],
    };
  }
  if (kindOf(food) === 'breading' && isCoating(food))
    return { label: hasProtein ? 'Grilled instead of fried' : 'Without the fried coating', grams: [take(part, 1)] };
  if (FRIED_SIDES.test(food.id) && hasProtein && food.role === 'side') {
    return {
      label: `Steamed vegetables instead of ${name}`,
      grams: [take(part, 1), { ingredientId: STAND_INS.side, grams: 130 }],
    };
  }
  if (food.id === 'burgerBun')
    return {
      label: 'Lettuce wrap instead of the bun',
      grams: [take(part, 1), { ingredientId: STAND_INS.bun, grams: 50 }],
    };
  switch (food.role) {
    case 'sauce':
      if (COOKED_IN.test(food.id)) return { label: `Ask for less ${name}`, grams: [take(part, 0.5)] };
      return {
        label: part.grams > 110 ? `Leave half the ${name}` : `${capitalise(name)} on the side, and use half`,
        grams: [take(part, 0.5)],
      };
    case 'cheese':
      return { label: `Half the ${name}`, grams: [take(part, 0.5)] };
    case 'cookingFat':
      return { label: `Ask for less ${name}`, grams: [take(part, 0.5)] };
    case 'topping':
      return isMeat(food)
        ? { label: `Go light on the ${name}`, grams: [take(part, 0.5)] }
        : { label: `Leave off the ${name}`, grams: [take(part, 1)] };
    case 'base':
    case 'side':
      if (STRUCTURAL.test(food.id))
        return food.id === 'pizzaCrust'
          ? { label: 'Thin crust, or leave the rim', grams: [take(part, 0.3)] }
          : undefined;
      return {
        label: kindOf(food) === 'bread' || /tortilla$/i.test(food.id) ? `Leave half the ${name}` : `Half the ${name}`,
        grams: [take(part, 0.5)],
      };
    case 'protein':
      return isCentrepiece(food) || kindOf(food) === 'egg'
        ? undefined
        : { label: `Half the ${name}`, grams: [take(part, 0.5)] };
    default:
      return /syrup|sauce|cream$|honey/i.test(food.id)
        ? { label: `Half the ${name}`, grams: [take(part, 0.5)] }
        : undefined;
  }
}

/** More of the dish's own protein, or one that holds no excluded food. */
function moreProtein(dish: UnrankedDish, protein: Part | undefined, plate: readonly Part[]): Change {
  if (protein && !isCoating(protein.food)) {
    return {
      label: `Extra ${protein.name}`,
      grams: [{ ingredientId: protein.ingredientId, grams: Math.min(90, protein.grams / 2) }],
    };
  }
  const isMeatless = !plate.some((part) => isMeat(part.food)) && MEATLESS.test(`${dish.name} ${dish.section ?? ''}`);
  return isMeatless
    ? { label: 'Add chickpeas or beans', grams: [{ ingredientId: STAND_INS.pulse, grams: 100 }] }
    : { label: 'Add grilled chicken', grams: [{ ingredientId: STAND_INS.meat, grams: 85 }] };
}

function chooseChanges(dish: UnrankedDish, plate: readonly Part[], remainingKcal: number): Change[] {
  const protein = plate.find((part) => isCentrepiece(part.food));
  const excess = midpoint(dish, 'kcal') - remainingKcal;
  // Desserts and soups are made ahead, so only what is served with them can change.
  const isMadeAhead = dish.course === 'dessert' || identify(readItem(dish)).family === 'soup';
  const adjustable = isMadeAhead ? plate.filter(({ food }) => SERVED_WITH.test(food.id)) : plate;
  const lighter = adjustable.flatMap((part) => lighten(part, plate) ?? []);
  if (excess > 0 && protein && !isCoating(protein.food) && protein.grams >= 150) {
    lighter.push({ label: `Save a third of the ${protein.name} for later`, grams: [take(protein, 1 / 3)] });
  }
  const savings = lighter
    .filter(
      (change, i) =>
        kcalDeltaOf(change) <= -WORTH_ASKING_KCAL && lighter.findIndex(({ label }) => label === change.label) === i,
    )
    .sort((a, b) => kcalDeltaOf(a) - kcalDeltaOf(b));

  const chosen = savings.slice(0, MIN_CHANGES);
  const left = () => chosen.reduce((kcal, change) => kcal + kcalDeltaOf(change), excess);
  while (left() > 0 && chosen.length < Math.min(MAX_CHANGES, savings.length)) chosen.push(savings[chosen.length]);
  const extra = moreProtein(dish, protein, plate);
  const savesProtein = chosen.some((change) => change.grams[0].ingredientId === extra.grams[0].ingredientId);
  if (dish.course === 'main' && chosen.length < MAX_CHANGES && !savesProtein && left() + kcalDeltaOf(extra) <= 0)
    chosen.push(extra);
  if (chosen.length >= MIN_CHANGES) return chosen;

  // Nothing can be asked for apart, so all that is left to change is how much of it is eaten.
  return ['Share a quarter with the table', 'Save a quarter for later'].map((label) => ({
    label,
    grams: plate.map((part) => take(part, 0.25)),
  }));
}

/** Two to four changes to a dish, enough to bring it within `remainingKcal` where that can be done. None for a drink or an extra. */
export function suggestChanges(dish: UnrankedDish, remainingKcal = Infinity): Modification[] {
  const plate = dish.plate.flatMap((part) => {
    const food = findIngredient(part.ingredientId);
    return food ? { ...part, food } : [];
  });
  if (!isFood(dish) || plate.length === 0) return [];
  return chooseChanges(dish, plate, remainingKcal).map(({ label, grams }) => {
    const { kcal, protein, carb, fat } = nutrientsOf(grams);
    // Adding 0 turns -0 into 0.
    const whole = (value: number) => Math.round(value) + 0;
    return {
      dishId: dish.id,
      label,
      kcalDelta: whole(Math.abs(kcal) < 20 ? kcal : roundTo(kcal, 5)),
      proteinDelta: whole(protein),
      carbDelta: whole(carb),
      fatDelta: whole(fat),
    };
  });
}
