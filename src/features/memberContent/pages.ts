import type { Page } from '@diwan/contract';

// Both return `page` itself when nothing matches, which spares the cache a write and a render.

export function removePageItems<Item>(
  page: Page<Item>,
  isMatch: (item: Item) => boolean,
): Page<Item> {
  return page.items.some(isMatch)
    ? { ...page, items: page.items.filter(item => !isMatch(item)) }
    : page;
}

export function updatePageItems<Item>(
  page: Page<Item>,
  isMatch: (item: Item) => boolean,
  update: (item: Item) => Item,
): Page<Item> {
  if (!page.items.some(isMatch)) return page;
  return { ...page, items: page.items.map(item => (isMatch(item) ? update(item) : item)) };
}
