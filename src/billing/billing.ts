import type { Entitlement, Product } from '@/type/subscription';

/** `cancelled`: the fan closed the store's purchase sheet. */
type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused';

/**
 * What the app needs of a store. A call that cannot reach the store rejects and
 * changes nothing; one that can writes what it learns to the `EntitlementStorage`.
 */
export type Billing = {
  getProducts(): Promise<Product[]>;
  /** While a plan is paid for, this only chooses the plan that it renews as. */
  purchase(id: string): Promise<PurchaseOutcome>;
  /** Whether the fan's store account had a running subscription to bring to this phone. */
  restore(): Promise<boolean>;
  isActive(): Promise<boolean>;
};

export type Stored<Value> = {
  read(): Promise<Value>;
  write(value: Value): Promise<void>;
};

export type EntitlementStorage = Stored<Entitlement | null>;
