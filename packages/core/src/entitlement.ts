import { z } from 'zod';

export const FREE_ANALYSES = 3;
export const PLUS_ANALYSES_PER_MONTH = 60;

export const planSchema = z.enum(['monthly', 'yearly']);
export type Plan = z.infer<typeof planSchema>;

export const receiptSchema = z.object({ id: z.string().min(1).max(200), plan: planSchema });
export type Receipt = z.infer<typeof receiptSchema>;

/** `periodStart` and `periodEnd` bound the current month of Plus, on either plan, and are null without it. */
export const entitlementSchema = z.object({
  isPlus: z.boolean(),
  plan: planSchema.nullable(),
  periodStart: z.iso.datetime().nullable(),
  periodEnd: z.iso.datetime().nullable(),
  usedThisPeriod: z.number().int().nonnegative(),
  freeUsed: z.number().int().nonnegative(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function analysesLeft(entitlement: Entitlement): number {
  const left = entitlement.isPlus
    ? PLUS_ANALYSES_PER_MONTH - entitlement.usedThisPeriod
    : FREE_ANALYSES - entitlement.freeUsed;
  return Math.max(0, left);
}
