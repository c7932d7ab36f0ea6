import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ask } from '@/stores/dialog';
import { explainFailure } from '@/stores/reportFailure';
import {
  loadProducts,
  purchase,
  restorePurchases,
  runSimulation,
} from '@/stores/subscription';
import { showToast } from '@/stores/toast';
import type { Plan, Product } from '@/type/subscription';

type Task = 'purchase' | 'change' | 'restore' | 'cancel';

async function productFor(plan: Plan): Promise<Product> {
  const product = (await loadProducts()).find(sold => sold.plan === plan);
  if (!product) {
    throw new Error(`The store does not sell the ${plan} plan.`);
  }
  return product;
}

/** Requests to the store, one at a time, with the message for whatever went wrong. */
export function useCheckout() {
  const { t } = useTranslation();
  const [task, setTask] = useState<Task | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function run(next: Task, request: () => Promise<void>) {
    if (task) {
      return;
    }
    setTask(next);
    setProblem(null);
    await request().catch(error =>
      setProblem(
        explainFailure('checkout', error, t('subscription.problems.failed')),
      ),
    );
    setTask(null);
  }

  async function buy({ id }: Product, done: 'purchased' | 'updated') {
    const outcome = await purchase(id);
    if (outcome === 'purchased') {
      showToast('success', t(`subscription.done.${done}`));
    } else if (outcome === 'refused') {
      setProblem(t('subscription.problems.refused'));
    }
  }

  async function changePlan(plan: Plan, day: string) {
    const product = await productFor(plan);
    const confirmed = await ask({
      title: t(`subscription.change.${plan}.title`),
      message: t(`subscription.change.${plan}.message`, {
        day,
        price: product.displayPrice,
        perMonth: product.displayPricePerMonth,
      }),
      choices: [{ id: 'change', label: t('subscription.change.confirm') }],
    });
    if (confirmed) {
      await buy(product, 'updated');
    }
  }

  async function cancel(day: string) {
    const confirmed = await ask({
      title: t('subscription.cancel.title'),
      message: t('subscription.cancel.message', { day }),
      choices: [
        { id: 'stop', label: t('subscription.cancel.action'), kind: 'danger' },
      ],
      dismissLabel: t('subscription.cancel.keep'),
    });
    if (confirmed) {
      await run('cancel', () => runSimulation('cancelRenewal'));
    }
  }

  async function restore() {
    if (await restorePurchases()) {
      showToast('success', t('subscription.done.restored'));
    } else {
      setProblem(t('subscription.problems.nothingToRestore'));
    }
  }

  return {
    task,
    problem,
    subscribe: (product: Product) =>
      run('purchase', () => buy(product, 'purchased')),
    /** Takes back a cancellation or a change of plan. */
    keepPlan: (plan: Plan) =>
      run('purchase', async () => buy(await productFor(plan), 'updated')),
    changePlan: (plan: Plan, day: string) =>
      run('change', () => changePlan(plan, day)),
    cancel,
    restore: () => run('restore', restore),
  };
}

export type CheckoutActions = ReturnType<typeof useCheckout>;
