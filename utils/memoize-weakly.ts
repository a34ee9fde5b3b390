function haveSameItems(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Like `useMemo`, but all callers share the result. It is kept for as long as `source` exists, and
 * computed again when one of the other arguments changes.
 */
export function memoizeWeakly<Source extends object, Options extends unknown[], Result>(
  compute: (source: Source, ...options: Options) => Result,
): (source: Source, ...options: Options) => Result {
  const cache = new WeakMap<Source, { options: Options; result: Result }>();
  return (source, ...options) => {
    const entry = cache.get(source);
    if (entry && haveSameItems(entry.options, options)) return entry.result;
    const result = compute(source, ...options);
    cache.set(source, { options, result });
    return result;
  };
}
