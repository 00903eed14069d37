import type { KeyValueStore } from "@/ports/key-value-store";

interface FakeKeyValueStore extends KeyValueStore {
  exportItems: () => Record<string, string>;
}

export function createFakeKeyValueStore(initialItems: Record<string, string> = {}): FakeKeyValueStore {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    exportItems: () => Object.fromEntries(items),
  };
}
