import type { Plan, Receipt } from '@menu-calories/core';
import { useEffect, useState } from 'react';
import { billing, type PlanOffer } from '../../billing';
import { isOffline } from '../../device/network';
import { claimPlus } from '../../state';
import { outboxStore } from '../../state/outbox';

const PROBLEMS = {
  offline: 'Needs connection. Nothing was charged.',
  paymentRefused: 'The payment did not go through. Nothing was charged.',
  nothingToRestore: 'There is no earlier purchase to restore.',
  store: 'The store could not be reached. Try again.',
  expired: 'That purchase has ended. Choose a plan to get Plus again.',
  refused: 'The server does not accept this purchase, so Plus is not on.',
  waiting: 'Your purchase is saved. Plus starts as soon as the server can be reached.',
};
type Problem = keyof typeof PROBLEMS;

interface PurchaseState {
  offers: PlanOffer[];
  simulated: boolean;
  working?: 'buy' | 'restore';
  problem?: string;
  /** Paid for, but not confirmed by the server yet: buying again would pay twice. */
  unconfirmed: boolean;
  buy: (plan: Plan) => void;
  restore: () => void;
}

export function usePurchase(): PurchaseState {
  const [shop, setShop] = useState({ offers: [] as PlanOffer[], simulated: false });
  const [working, setWorking] = useState<PurchaseState['working']>();
  const [problem, setProblem] = useState<Problem>();
  const unconfirmed = outboxStore.use(({ receipt }) => receipt !== null);

  useEffect(() => {
    Promise.all([billing.getPlans(), billing.getStatus()]).then(
      ([offers, { simulated }]) => setShop({ offers, simulated }),
      () => setProblem('store'),
    );
  }, []);

  async function claim(action: 'buy' | 'restore', getReceipt: () => Promise<Receipt | Problem>): Promise<void> {
    setWorking(action);
    setProblem(undefined);
    const receipt = (await isOffline()) ? 'offline' : await getReceipt().catch(() => 'store' as const);
    const outcome = typeof receipt === 'string' ? receipt : await claimPlus(receipt);
    if (outcome !== 'active') setProblem(outcome);
    setWorking(undefined);
  }

  const shown = problem ?? (unconfirmed && !working ? 'waiting' : undefined);
  return {
    ...shop,
    working,
    unconfirmed,
    problem: shown && PROBLEMS[shown],
    buy: (plan) =>
      void claim('buy', async () => {
        const purchase = await billing.purchase(plan);
        return purchase.status === 'purchased' ? purchase.receipt : 'paymentRefused';
      }),
    restore: () => void claim('restore', async () => (await billing.restore()) ?? 'nothingToRestore'),
  };
}
