import { type } from 'arktype';

import { planIdSchema } from '../subscriptions';

const storeIdSchema = type("'apple' | 'google'");
export type StoreId = typeof storeIdSchema.infer;

export const plansResponseSchema = type({
  plans: type({ plan: planIdSchema, productId: 'string' }).array(),
});
export type PlansResponse = typeof plansResponseSchema.infer;

export const purchaseRequestSchema = type({
  '+': 'reject',
  store: storeIdSchema,
  purchaseToken: '0 < string <= 20000',
});
export type PurchaseRequest = typeof purchaseRequestSchema.infer;
