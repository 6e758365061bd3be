import { MAX_LIST_ITEMS } from '../prompts/output-schemas';

/** Drops unknown and repeated ids. Engines ignore `uniqueItems`, and may ignore the whole schema. */
export function selectKnownIds(ids: string[], knownItems: readonly { id: string }[]): string[] {
  return [...new Set(ids)]
    .filter((id) => knownItems.some((item) => item.id === id))
    .slice(0, MAX_LIST_ITEMS);
}
