/** Measured as docs/meal-photos.md describes. */
export const MEAL_ACCURACY = {
  /** How often a photo's food is among the first three names. */
  namedPercent: 80,
  /** The median distance of the range's middle from the weighed figure. */
  kcalErrorPercent: 44,
  weighedPlateCount: 150,
} as const;
