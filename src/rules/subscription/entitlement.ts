import { MAX_PHOTOS, type Photo } from '@/type/logbook';
import type {
  Entitlement,
  Product,
  SubscriptionState,
} from '@/type/subscription';
import { todayInJapan } from '@/utils/dates';

const FREE_PHOTOS = 1;

export const MONTHS_IN_PLAN = { monthly: 1, yearly: 12 };

/** The day in Japan on which the plan renews or ends. */
export const paidUntilDay = ({ paidUntil }: Entitlement): string =>
  todayInJapan(Date.parse(paidUntil));

/**
 * A cancelled plan lasts the whole of the day that the fan is shown. A renewing one
 * stays active past its date until the store says otherwise, so that it works offline.
 */
export function subscriptionState(
  entitlement: Entitlement | null,
  now: number,
): SubscriptionState {
  if (!entitlement) {
    return 'free';
  }
  const { status } = entitlement;
  const ranOut =
    status === 'cancelled' && todayInJapan(now) > paidUntilDay(entitlement);
  return ranOut ? 'lapsed' : status;
}

/** The one rule behind every gate. */
export function isEntitled(
  entitlement: Entitlement | null,
  now: number,
): boolean {
  const state = subscriptionState(entitlement, now);
  return state === 'active' || state === 'cancelled';
}

export const photoLimit = (entitled: boolean): number =>
  entitled ? MAX_PHOTOS : FREE_PHOTOS;

/** Photos that a record already owns may always be kept, reordered and trimmed. */
export const needsSubscription = (
  photos: Photo[],
  ownedIds: string[],
): boolean =>
  photos.length > FREE_PHOTOS &&
  photos.some(({ id }) => !ownedIds.includes(id));

/** The whole percent saved by paying yearly, never rounded up; null when nothing is saved. */
export function yearlySaving(products: Product[]): number | null {
  const monthly = products.find(({ plan }) => plan === 'monthly');
  const yearly = products.find(({ plan }) => plan === 'yearly');
  if (!monthly || !yearly) {
    return null;
  }
  const byTheMonth = monthly.price * MONTHS_IN_PLAN.yearly;
  const percent = Math.floor((100 * (byTheMonth - yearly.price)) / byTheMonth);
  return percent > 0 ? percent : null;
}
