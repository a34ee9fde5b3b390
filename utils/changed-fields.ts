/** Returns the entries of `values` that differ from `original`. */
export function pickChangedFields<Values extends object>(
  original: object,
  values: Values,
): Partial<Values> {
  const originalValues = new Map(Object.entries(original));
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(originalValues.get(name)),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
