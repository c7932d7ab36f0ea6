import { storedValue } from '@/storage/storedValue';
import { entitlementSchema } from '@/type/subscription';

import { accountSchema, createLocalBilling } from './localBilling';

export const storedEntitlement = storedValue(
  'entitlement',
  entitlementSchema.nullable(),
  null,
);

export const testAccount = storedValue('billing-account', accountSchema, {});

/** The one place that chooses the app's `Billing`. */
export const { billing, simulate } = createLocalBilling({
  entitlement: storedEntitlement,
  account: testAccount,
  now: () => Date.now(),
});
