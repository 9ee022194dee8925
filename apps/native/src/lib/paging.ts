/** Spread into `useInfiniteQuery` for any of the API's lists; `pageParam` is then the offset. */
export const BY_OFFSET = {
  initialPageParam: 0,
  getNextPageParam: <Page extends { nextOffset: number | null }>(page: Page): number | null =>
    page.nextOffset,
};
