export function createRange(length) {
  return Array.from({length}, (_, index) => index);
}

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns a copy of `items` in ascending order of `getKey`; equal items keep their order. */
export function sortBy(items, getKey) {
  return items
    .map((item, index) => ({item, index, key: getKey(item)}))
    .sort((a, b) => a.key - b.key || a.index - b.index)
    .map(({item}) => item);
}

/** Returns the first of `items` with the lowest `getKey`, or undefined when `items` is empty. */
export function findMinimum(items, getKey) {
  const keys = items.map(item => getKey(item));
  return items[keys.indexOf(Math.min(...keys))];
}

export function splitIntoChunks(items, chunkSize) {
  return createRange(items.length / chunkSize).map(index =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
