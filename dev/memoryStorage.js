/** The part of AsyncStorage that a store uses, in memory. `textsByKey` is its content. */
export function createMemoryStorage(textsByKey = {}) {
  return {
    textsByKey,
    multiGet: async (keys) => keys.map((key) => [key, textsByKey[key] ?? null]),
    async multiSet(entries) {
      Object.assign(textsByKey, Object.fromEntries(entries));
    },
  };
}
