export function createMemoryStorage() {
  const values = new Map();
  return {
    getString: key => values.get(key),
    set(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(
          `value of key "${key}" must be a string, received ${typeof value}`,
        );
      }
      values.set(key, value);
    },
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}
