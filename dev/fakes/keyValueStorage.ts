import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { Faults } from './faults';

export function createMemoryStorage(faults: Faults): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (faults.has('diskFull')) throw new Error('ENOSPC: no space left on device');
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
