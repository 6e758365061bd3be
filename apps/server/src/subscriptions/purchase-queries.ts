import type { Selectable } from 'kysely';

import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

export type Purchase = Selectable<Tables['purchases']>;

export const MAX_IDS_PER_PURCHASE = 5;

/** Lists the purchases linked to `anonId` that no other has replaced, latest expiry first. */
export function listLinkedPurchases(database: Database, anonId: string): Promise<Purchase[]> {
  return database
    .selectFrom('purchases')
    .innerJoin('purchaseLinks', 'purchaseLinks.purchaseId', 'purchases.id')
    .leftJoin('purchases as successors', (join) =>
      join
        .onRef('successors.store', '=', 'purchases.store')
        .onRef('successors.replacedStorePurchaseId', '=', 'purchases.storePurchaseId'),
    )
    .selectAll('purchases')
    .where('purchaseLinks.anonId', '=', anonId)
    .where('successors.id', 'is', null)
    .orderBy('purchases.entitledUntil', 'desc')
    .execute();
}

/** Stores the purchase, and links to it `anonId` and the ids of the purchase that it replaces. */
export async function savePurchase(
  database: Database,
  purchase: Omit<Purchase, 'id'>,
  anonId?: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // The upsert locks the purchase's row, which serialises the changes to its links.
    const purchaseId = await upsertPurchase(transaction, purchase);
    await moveReplacedLinks(transaction, { ...purchase, id: purchaseId });
    if (anonId) await upsertLink(transaction, { purchaseId, anonId, linkedAt: purchase.checkedAt });
    await deleteOldestLinks(transaction, purchaseId);
  });
}

/** Returns one purchase whose check is due, and hides it from other instances until `retryAt`. */
export function claimDuePurchase(
  database: Database,
  { now, retryAt }: { now: Date; retryAt: Date },
): Promise<Purchase | undefined> {
  const dueId = database
    .selectFrom('purchases')
    .select('id')
    .where('nextCheckAt', '<=', now)
    .orderBy('nextCheckAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('purchases')
    .set({ nextCheckAt: retryAt })
    .where('id', '=', dueId)
    .returningAll()
    .executeTakeFirst();
}

async function upsertPurchase(database: Database, purchase: Omit<Purchase, 'id'>): Promise<string> {
  await database
    .insertInto('purchases')
    .values(purchase)
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'storePurchaseId'])
        .doUpdateSet(purchase)
        // A slow response from the store must not overwrite one that was requested later.
        .where('purchases.checkedAt', '<=', purchase.checkedAt),
    )
    .execute();
  const { id } = await database
    .selectFrom('purchases')
    .select('id')
    .where('store', '=', purchase.store)
    .where('storePurchaseId', '=', purchase.storePurchaseId)
    .executeTakeFirstOrThrow();
  return id;
}

async function moveReplacedLinks(database: Database, purchase: Purchase): Promise<void> {
  if (!purchase.replacedStorePurchaseId) return;
  const replacedId = database
    .selectFrom('purchases')
    .select('id')
    .where('store', '=', purchase.store)
    .where('storePurchaseId', '=', purchase.replacedStorePurchaseId);
  const links = await database
    .deleteFrom('purchaseLinks')
    .where('purchaseId', '=', replacedId)
    .returningAll()
    .execute();
  for (const link of links) await upsertLink(database, { ...link, purchaseId: purchase.id });
}

async function upsertLink(database: Database, link: Tables['purchaseLinks']): Promise<void> {
  await database
    .insertInto('purchaseLinks')
    .values(link)
    .onConflict((conflict) =>
      conflict.columns(['purchaseId', 'anonId']).doUpdateSet({ linkedAt: link.linkedAt }),
    )
    .execute();
}

async function deleteOldestLinks(database: Database, purchaseId: string): Promise<void> {
  const excessIds = database
    .selectFrom('purchaseLinks')
    .select('anonId')
    .where('purchaseId', '=', purchaseId)
    .orderBy('linkedAt', 'desc')
    .offset(MAX_IDS_PER_PURCHASE);
  await database
    .deleteFrom('purchaseLinks')
    .where('purchaseId', '=', purchaseId)
    .where('anonId', 'in', excessIds)
    .execute();
}
