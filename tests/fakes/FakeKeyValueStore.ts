import type { KeyValueStore } from '../../src/platform/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeAllItems() {
    this.items.clear();
  }
}
