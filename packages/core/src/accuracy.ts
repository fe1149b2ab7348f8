// Written by `npm run calibrate`.

/** Median errors against the published figures of chain restaurants that calibration did not see. */
export const ESTIMATE_ACCURACY = {
  kcalErrorPercent: 29,
  proteinErrorPercent: 30,
  rangeCoveragePercent: 59,
  mediumConfidenceErrorPercent: 29,
  lowConfidenceErrorPercent: 33,
  dishCount: 5668,
  restaurantCount: 37,
} as const;
