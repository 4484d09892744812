/** The default size keeps a multi-row INSERT under PostgreSQL's limit of 65,535 parameters. */
export function splitIntoBatches<Item>(items: Item[], batchSize = 1000): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
