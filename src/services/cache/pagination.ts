import type { InfiniteData } from '@tanstack/react-query';

/** Infinite query options for a list with `nextCursor`. An empty cursor selects the first page. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: <Page extends { nextCursor: string | null }>(page: Page) => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<{ items: Item[] }>): Item[] {
  return data.pages.flatMap(page => page.items);
}
