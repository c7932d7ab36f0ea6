import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  loadProducts,
  purchase,
  restorePurchases,
  runSimulation,
} from '@/stores/subscription';
import { showToast } from '@/stores/toast';
import type { Plan } from '@/type/subscription';
import { logged } from '@/utils/logger';

type Task = 'purchase' | 'restore' | 'cancel';
type Problem = 'refused' | 'nothingToRestore' | 'failed';
type Outcome = Problem | 'purchased' | 'restored' | 'cancelled';

/** Dealings with the store, one at a time, with the message for whatever went wrong. */
export function useCheckout() {
  const { t } = useTranslation();
  const [task, setTask] = useState<Task | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function run(next: Task, call: () => Promise<Outcome>) {
    if (task) {
      return;
    }
    setTask(next);
    setProblem(null);
    const outcome = await call().catch(logged('checkout', 'failed' as const));
    if (outcome === 'purchased' || outcome === 'restored') {
      showToast('success', t(`subscription.done.${outcome}`));
    } else if (outcome !== 'cancelled') {
      setProblem(outcome);
    }
    setTask(null);
  }

  return {
    task,
    message: problem && t(`subscription.problems.${problem}`),
    buy: (productId: string) => run('purchase', () => purchase(productId)),
    resume: (plan: Plan) =>
      run('purchase', async () => {
        const product = (await loadProducts()).find(sold => sold.plan === plan);
        return product ? purchase(product.id) : 'failed';
      }),
    stopRenewal: () =>
      run('cancel', () =>
        runSimulation('cancelRenewal').then(() => 'cancelled'),
      ),
    restore: () =>
      run('restore', async () =>
        (await restorePurchases()) ? 'restored' : 'nothingToRestore',
      ),
  };
}
