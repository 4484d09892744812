/** Returns the properties of `values` that differ from those of `baseValues`, compared as JSON. */
export function pickChangedValues<Values extends Record<string, unknown>>(
  values: Values,
  baseValues: Record<string, unknown> = {},
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[name]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
