import fc from 'fast-check';

import { testBillingContract } from '../../test/billingContract';
import { NOW } from '../../test/content';
import { accountSchema, createLocalBilling } from './localBilling';

const DAY = 86_400_000;

const inMemory = value => ({
  read: async () => value,
  write: async next => {
    value = next;
  },
});

function localRig(now = NOW) {
  const entitlement = inMemory(null);
  const account = inMemory(accountSchema.parse({}));
  const { billing, simulate } = createLocalBilling({
    entitlement,
    account,
    now: () => now,
  });
  const passTo = async (instant: string) => {
    now = Date.parse(instant) + 1;
  };
  return { billing, entitlement, passTo, ...simulate };
}

describe('the Billing contract', () =>
  testBillingContract(async () => localRig()));

test('Billing has exactly four calls', () => {
  expect(Object.keys(localRig().billing)).toEqual([
    'getProducts',
    'purchase',
    'restore',
    'isActive',
  ]);
});

test.each([
  ['plus.monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['plus.monthly', '2027-03-01', ['2027-04-01', '2027-05-01']],
  ['plus.yearly', '2028-02-29', ['2029-02-28', '2030-02-28']],
])('%s bought on %s renews by Japan’s calendar', async (id, bought, days) => {
  const morningOf = (day: string) => Date.parse(`${day}T08:00:00+09:00`);
  const { billing, entitlement, passTo } = localRig(morningOf(bought));
  await billing.purchase(id);
  for (const day of days) {
    const { paidUntil } = await entitlement.read();
    expect(Date.parse(paidUntil)).toBe(morningOf(day));
    await passTo(paidUntil);
    await billing.isActive();
  }
});

test('however long the app was closed, the next renewal is within a month', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(800 * 24),
      fc.nat(2000 * 24),
      async (start, away) => {
        const boughtAt = NOW + (start * DAY) / 24;
        const back = boughtAt + (away * DAY) / 24;
        const { billing, entitlement, passTo } = localRig(boughtAt);
        await billing.purchase('plus.monthly');
        await passTo(new Date(back).toISOString());
        await billing.isActive();
        const left = Date.parse((await entitlement.read()).paidUntil) - back;
        expect(left).toBeGreaterThan(0);
        expect(left).toBeLessThanOrEqual(31 * DAY);
      },
    ),
    { seed: 4, numRuns: 1000 },
  ));

test('no mix of buying, changing and cancelling shortens the paid time, or lengthens it for nothing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom('plus.monthly', 'plus.yearly', 'cancel'),
          fc.oneof(fc.nat(40 * 24), fc.nat(400 * 24)),
        ),
      ),
      async steps => {
        const { billing, entitlement, passTo, cancelRenewal } = localRig();
        const paidUntil = async () => {
          await billing.isActive();
          return Date.parse((await entitlement.read()).paidUntil);
        };
        await billing.purchase('plus.monthly');
        let now = NOW;
        for (const [step, hours] of steps) {
          now += (hours * DAY) / 24 + 1;
          await passTo(new Date(now).toISOString());
          const before = await paidUntil();
          await (step === 'cancel' ? cancelRenewal() : billing.purchase(step));
          const after = await paidUntil();
          expect(before > now + 1 ? after === before : after >= before).toBe(
            true,
          );
        }
      },
    ),
    { seed: 5, numRuns: 300 },
  ));
