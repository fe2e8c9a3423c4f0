import type { KeyValueStorage } from '@/src/storage/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  /** What a relaunch would read. */
  values: Map<string, string>;
  /** A copy of `values` after each successful write. */
  snapshots: Map<string, string>[] = [];
  readKeys: string[] = [];
  writtenKeys: string[] = [];
  shouldFailRead: (key: string) => boolean = () => false;
  shouldFailWrite: (key: string) => boolean = () => false;

  /** As on iOS, reads return the value of a failed write until the next launch. */
  private failedWrites = new Map<string, string>();

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  async getItem(key) {
    this.readKeys.push(key);
    if (this.shouldFailRead(key)) throw new Error(`Read failed for key ${key}`);
    return this.failedWrites.get(key) ?? this.values.get(key) ?? null;
  }

  async setItem(key, value) {
    if (this.shouldFailWrite(key)) this.failedWrites.set(key, value);
    this.commitWrite(key, () => this.values.set(key, value));
  }

  async removeItem(key) {
    this.failedWrites.delete(key);
    this.commitWrite(key, () => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  private commitWrite(key, applyWrite) {
    if (this.shouldFailWrite(key)) throw new Error(`Write failed for key ${key}`);
    applyWrite();
    this.failedWrites.delete(key);
    this.writtenKeys.push(key);
    this.snapshots.push(new Map(this.values));
  }
}
