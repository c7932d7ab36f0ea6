import type { Billing, EntitlementStorage } from '../src/billing/billing';
import { todayInJapan } from '../src/utils/dates';

/** A new fan's phone and store account. A store-backed `Billing` drives its sandbox through the same controls. */
type BillingRig = {
  billing: Billing;
  entitlement: EntitlementStorage;
  /** Moves the store's clock to just after this instant. */
  passTo(instant: string): Promise<void>;
  cancelRenewal(): Promise<void>;
  lapse(): Promise<void>;
  closeNextPurchase(): Promise<void>;
  refuseNextPurchase(): Promise<void>;
  disconnect(): Promise<void>;
};

/** What the app relies on, whichever store is behind it. */
export function testBillingContract(makeRig: () => Promise<BillingRig>) {
  let rig: BillingRig;
  beforeEach(async () => {
    rig = await makeRig();
  });

  async function buy(plan = 'monthly') {
    const products = await rig.billing.getProducts();
    return rig.billing.purchase(products.find(sold => sold.plan === plan).id);
  }
  const held = () => rig.entitlement.read();

  test('sells a monthly and a yearly plan, with prices', async () => {
    const products = await rig.billing.getProducts();
    expect(products.map(({ plan }) => plan).sort()).toEqual([
      'monthly',
      'yearly',
    ]);
    for (const { price, displayPrice, displayPricePerMonth } of products) {
      expect(price).toBeGreaterThan(0);
      expect(displayPrice).toMatch(/\d/);
      expect(displayPricePerMonth).toMatch(/\d/);
    }
  });

  test('a new fan has nothing, and nothing to restore', async () => {
    expect(await rig.billing.isActive()).toBe(false);
    expect(await rig.billing.restore()).toBe(false);
    expect(await held()).toBeNull();
  });

  test.each(['monthly', 'yearly'])(
    'the %s plan is granted, and renews',
    async plan => {
      expect(await buy(plan)).toBe('purchased');
      const first = await held();
      expect(first).toMatchObject({ plan, status: 'active' });
      await rig.passTo(first.paidUntil);
      expect(await rig.billing.isActive()).toBe(true);
      expect((await held()).paidUntil > first.paidUntil).toBe(true);
    },
  );

  test('an unknown product is an error', async () => {
    await expect(rig.billing.purchase('lifetime')).rejects.toThrow();
    expect(await held()).toBeNull();
  });

  test.each([
    ['closeNextPurchase', 'cancelled'],
    ['refuseNextPurchase', 'refused'],
  ])(
    '%s leaves the fan free, and able to try again',
    async (control, outcome) => {
      await rig[control]();
      expect(await buy()).toBe(outcome);
      expect(await rig.billing.isActive()).toBe(false);
      expect(await held()).toBeNull();
      expect(await buy()).toBe('purchased');
    },
  );

  test('a cancelled plan runs to the end of its last day in Japan, then lapses, and can be bought anew', async () => {
    await buy();
    const { paidUntil } = await held();
    await rig.cancelRenewal();
    expect(await rig.billing.isActive()).toBe(true);
    expect(await held()).toMatchObject({ status: 'cancelled', paidUntil });

    const lastDay = todayInJapan(Date.parse(paidUntil));
    await rig.passTo(`${lastDay}T23:59:59.000+09:00`);
    expect(await rig.billing.isActive()).toBe(true);
    await rig.passTo(`${lastDay}T23:59:59.999+09:00`);
    expect(await rig.billing.isActive()).toBe(false);
    expect(await held()).toMatchObject({ status: 'lapsed', paidUntil });
    expect(await rig.billing.restore()).toBe(false);

    await buy();
    expect(await rig.billing.isActive()).toBe(true);
  });

  test('buying a cancelled plan again resumes it, with no second period', async () => {
    await buy();
    const bought = await held();
    await rig.cancelRenewal();
    await buy();
    expect(await held()).toEqual(bought);
  });

  test.each([
    ['monthly', 'yearly', 365],
    ['yearly', 'monthly', 30],
  ])(
    'a change from %s to %s starts when the paid time ends',
    async (from, to, days) => {
      await buy(from);
      const { paidUntil } = await held();
      await buy(to);
      expect(await held()).toEqual({
        plan: from,
        nextPlan: to,
        status: 'active',
        paidUntil,
      });

      await rig.passTo(paidUntil);
      await rig.billing.isActive();
      const changed = await held();
      expect(changed).toMatchObject({ plan: to, nextPlan: null });
      const added = Date.parse(changed.paidUntil) - Date.parse(paidUntil);
      expect(Math.abs(added / 86_400_000 - days)).toBeLessThanOrEqual(2);
    },
  );

  test('a change of plan is dropped by buying the present plan, and by cancelling', async () => {
    await buy('monthly');
    const bought = await held();
    await buy('yearly');
    await buy('monthly');
    expect(await held()).toEqual(bought);
    await buy('yearly');
    await rig.cancelRenewal();
    await rig.billing.isActive();
    expect(await held()).toEqual({ ...bought, status: 'cancelled' });
  });

  test('the store can end a plan early', async () => {
    await buy('yearly');
    await rig.lapse();
    expect(await rig.billing.isActive()).toBe(false);
    expect(await rig.billing.restore()).toBe(false);
  });

  test('restore brings a running plan to a phone that does not have it', async () => {
    await buy('yearly');
    const bought = await held();
    await rig.entitlement.write(null);
    expect(await rig.billing.restore()).toBe(true);
    expect(await held()).toEqual(bought);
  });

  test('out of reach, every call rejects and the entitlement stays', async () => {
    const [{ id }] = await rig.billing.getProducts();
    await buy();
    const bought = await held();
    await rig.disconnect();
    await rig.passTo(bought.paidUntil);
    await expect(rig.billing.getProducts()).rejects.toThrow();
    await expect(rig.billing.purchase(id)).rejects.toThrow();
    await expect(rig.billing.restore()).rejects.toThrow();
    await expect(rig.billing.isActive()).rejects.toThrow();
    expect(await held()).toEqual(bought);
  });
}
