const DEFAULT_LIMIT = 20;

/** The stand-in's cursor is the index of the page's first item. */
export function paginate<Item>(
  items: Item[],
  { cursor = '0', limit = DEFAULT_LIMIT }: { cursor?: string; limit?: number },
): { items: Item[]; nextCursor: string | null } {
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
