/** Returns a getter that calls `createValue` on first use, so that no table is built at import. */
export function memoizeValue(createValue) {
  let value;
  return () => {
    value ??= createValue();
    return value;
  };
}
