/**
 * Caches `compute` for as long as its first argument lives. That argument must determine the
 * result: the others only help to compute it.
 */
export function memoizeByKey<Key extends object, Rest extends unknown[], Result extends object>(
  compute: (key: Key, ...rest: Rest) => Result,
): (key: Key, ...rest: Rest) => Result {
  const resultByKey = new WeakMap<Key, Result>();
  return (key, ...rest) => {
    let result = resultByKey.get(key);
    if (!result) {
      result = compute(key, ...rest);
      resultByKey.set(key, result);
    }
    return result;
  };
}
