/** Builds a page from the rows of a query whose limit was `pageSize + 1`. The extra row shows that more follow. */
export function createPage<Row>(rows: Row[], pageSize: number, getCursor: (row: Row) => string) {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > pageSize ? getCursor(lastItem) : null };
}
