import pLimit from 'p-limit';
import { create } from 'zustand';

import {
  billing,
  simulate,
  storedEntitlement,
  testAccount,
} from '@/billing/installed';
import type { Simulation } from '@/billing/localBilling';
import { isEntitled } from '@/rules/subscription/entitlement';
import type { Benefit, Entitlement } from '@/type/subscription';
import { logged } from '@/utils/logger';

export const useSubscription = create<{ entitlement: Entitlement | null }>(
  () => ({ entitlement: null }),
);

export class NotEntitledError extends Error {
  constructor(readonly benefit: Benefit) {
    super(`"${benefit}" needs a subscription.`);
  }
}

export const isSubscriber = (): boolean =>
  isEntitled(useSubscription.getState().entitlement, Date.now());

export function assertEntitled(benefit: Benefit): void {
  if (!isSubscriber()) {
    throw new NotEntitledError(benefit);
  }
}

/** An unreadable entitlement must not lock the fan out of the logbook; Restore rewrites it. */
export const loadSubscription = (): Promise<void> =>
  storedEntitlement
    .read()
    .then(
      entitlement => useSubscription.setState({ entitlement }),
      logged('subscription.load'),
    );

const inTurn = pLimit(1);

const askStore = <Answer>(call: () => Promise<Answer>): Promise<Answer> =>
  inTurn(() => call().finally(loadSubscription));

/** A store that cannot be reached leaves the entitlement as it was. */
export async function recheckSubscription(): Promise<void> {
  await askStore(() => billing.isActive()).catch(logged('subscription.check'));
}

export const loadProducts = () => billing.getProducts();

export const purchase = (productId: string) =>
  askStore(() => billing.purchase(productId));

export const restorePurchases = () => askStore(() => billing.restore());

export const isStoreDisconnected = async () =>
  (await testAccount.read()).unreachable;

export async function runSimulation(simulation: Simulation): Promise<void> {
  await askStore(simulate[simulation]);
  await recheckSubscription();
}
