import {
  bodySchema,
  DEFAULT_TARGETS,
  EXCLUSION_KEYS,
  exclusionKeySchema,
  targetsSchema,
  type ExclusionKey,
} from '@menu-calories/core';
import { z } from 'zod';
import { createSingleStore } from './storage/singleStore';

const profileSchema = z.object({
  onboarded: z.boolean(),
  ...targetsSchema.shape,
  exclusions: z.array(exclusionKeySchema),
  aiConsent: z.boolean(),
  consentAt: z.iso.datetime().nullable().default(null),
  body: bodySchema.nullable().default(null),
  units: z.enum(['metric', 'imperial']).default('metric'),
  /** The targets that the diner typed, which a new suggestion must leave alone. */
  typedTargets: z.array(targetsSchema.keyof()).default([]),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileStore = createSingleStore<Profile>(
  'profile',
  profileSchema.parse({ onboarded: false, ...DEFAULT_TARGETS, exclusions: [], aiConsent: false }),
  {
    schema: profileSchema,
    migrations: [],
    label: 'your goals and exclusions',
    merge: (original, later) => ({
      ...(later.body || later.typedTargets.length > 0 ? later : original),
      exclusions: EXCLUSION_KEYS.filter((key) => original.exclusions.includes(key) || later.exclusions.includes(key)),
      aiConsent: later.aiConsent,
      consentAt: later.consentAt,
    }),
  },
);

export const useProfile = profileStore.use;

export function updateProfile(change: Partial<Profile>): void {
  void profileStore.update(change);
}

export function setConsent(aiConsent: boolean): void {
  updateProfile({ aiConsent, consentAt: aiConsent ? new Date().toISOString() : null });
}

export function setExclusion(key: ExclusionKey, excluded: boolean): void {
  const { exclusions } = useProfile.getState();
  updateProfile({ exclusions: EXCLUSION_KEYS.filter((each) => (each === key ? excluded : exclusions.includes(each))) });
}
