import { z } from 'zod';

export const BENEFITS = [
  'photos',
  'layout',
  'stats',
  'review',
  'backup',
] as const;

export const planSchema = z.enum(['monthly', 'yearly']);

/** The store's last word on the subscription. It is kept apart from everything that is exported. */
export const entitlementSchema = z.object({
  plan: planSchema,
  status: z.enum(['active', 'cancelled', 'lapsed']),
  paidUntil: z.iso.datetime(),
});

export type Benefit = (typeof BENEFITS)[number];
export type Plan = z.infer<typeof planSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type SubscriptionState = 'free' | Entitlement['status'];

export type Product = {
  id: string;
  plan: Plan;
  price: number;
  /** The price as the store writes it, with its currency. */
  displayPrice: string;
};
