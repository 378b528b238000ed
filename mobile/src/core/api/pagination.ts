/** Options of an infinite query over one of the API's cursor lists. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as string | null,
  getNextPageParam: <Page extends { nextCursor: string | null }>(page: Page): string | null =>
    page.nextCursor,
};

export function selectItems<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
