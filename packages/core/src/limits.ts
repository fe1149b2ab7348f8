/** Inclusive bounds on what a diner may enter. */
export const PROFILE_LIMITS = {
  ageYears: { min: 13, max: 100 },
  heightCm: { min: 120, max: 230 },
  weightKg: { min: 30, max: 300 },
  kcalTarget: { min: 1000, max: 5000 },
  proteinTargetG: { min: 20, max: 300 },
} as const;

export const DEFAULT_TARGETS = { kcalTarget: 2000, proteinTargetG: 100 } as const;

export const IMAGE_LIMITS = { longEdgePx: 1600, bytes: 1_500_000, pixels: 16_000_000, pages: 6 } as const;
