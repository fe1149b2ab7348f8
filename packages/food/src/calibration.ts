import type { PortionFactors } from './plate/portions';

export const RANGE_SPREAD = { low: 0.45, medium: 0.35 };
export const PORTION_FACTORS: PortionFactors = {};
