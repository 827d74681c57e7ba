import { PLAN_IDS, type PlanId } from '@/domain/billing/entitlement';

/** One store product per plan, since a Google Play purchase names only its product. */
export type ProductIds = Record<PlanId, string>;

export function findPlanId(productIds: ProductIds, purchasedIds: string[]): PlanId | undefined {
  return PLAN_IDS.find((planId) => purchasedIds.includes(productIds[planId]));
}

/** Both stores omit an unknown or inactive product without an error. */
export function getProduct<Product extends { productId: string }>(
  products: Product[],
  productId: string,
): Product {
  const product = products.find((candidate) => candidate.productId === productId);
  if (product === undefined) {
    throw new Error(`The store returned no product for productId=${productId}`);
  }
  return product;
}
