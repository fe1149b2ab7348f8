import type { Plan, Receipt } from '@menu-calories/core';

export interface PlanOffer {
  plan: Plan;
  /** As the store writes it for this diner: "$4.99", "4,99 €". */
  price: string;
}

export type Purchase = { status: 'purchased'; receipt: Receipt } | { status: 'refused' };

export interface BillingStatus {
  /** No money changes hands, and the Paywall must say so. */
  simulated: boolean;
  /** The latest purchase that the store knows. Only the server can say whether it still gives Plus. */
  receipt: Receipt | null;
}

/** A store that sells Plus. Each method rejects when the store cannot be reached. */
export interface Billing {
  getPlans: () => Promise<PlanOffer[]>;
  purchase: (plan: Plan) => Promise<Purchase>;
  restore: () => Promise<Receipt | null>;
  getStatus: () => Promise<BillingStatus>;
}
