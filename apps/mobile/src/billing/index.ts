import { askToConfirm } from '../components';
import type { Billing } from './billing';
import { createSandboxBilling } from './sandboxBilling';

export type { PlanOffer } from './billing';

/** The store that this build sells through. */
export const billing: Billing = createSandboxBilling({
  locale: new Intl.NumberFormat().resolvedOptions().locale,
  approve: ({ plan, price }) =>
    askToConfirm({
      title: 'Test purchase',
      message: `Plus, ${plan}, for ${price}. This stands in for the store’s payment sheet, and nothing is charged.`,
      confirmLabel: 'Approve payment',
      cancelLabel: 'Refuse payment',
    }),
});
