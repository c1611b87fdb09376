import { PAGE_SIZE, type Page } from '@diwan/contract';

/** The extra row tells `buildPage` whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export function buildPage<Item>(rows: Item[], getCursor: (item: Item) => string): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > PAGE_SIZE ? getCursor(lastItem) : null };
}
