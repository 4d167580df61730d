/** Calls `compute` once per distinct `key`. The keys must be few, since results are never evicted. */
export function memoize<Value>(compute: (key: string) => Value): (key: string) => Value {
  const results = new Map<string, Value>();
  return (key) => {
    const result = results.get(key) ?? compute(key);
    results.set(key, result);
    return result;
  };
}
