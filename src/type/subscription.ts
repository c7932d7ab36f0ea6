import { z } from 'zod';

export const BENEFITS = [
  'layout',
  'photos',
  'stats',
  'review',
  'backup',
] as const;

export const planSchema = z.enum(['monthly', 'yearly']);

/** The subscription as the store last reported it. No backup holds it. */
export const entitlementSchema = z.object({
  plan: planSchema,
  status: z.enum(['active', 'cancelled', 'lapsed']),
  paidUntil: z.iso.datetime(),
  /** The plan that it renews as, if the fan has changed plans. */
  nextPlan: planSchema.nullable().default(null),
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
  displayPricePerMonth: string;
};
