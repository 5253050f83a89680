import { FakeGate } from './FakeGate';

/** An in-memory key-value storage that records its calls, and can fail or delay them. */
export class FakeKeyValueStorage {
  readonly values: Map<string, string>;
  readonly calls = [];
  readonly reads = new FakeGate();
  readonly writes = new FakeGate();
  /** A read that includes one of these keys rejects. */
  readonly unreadableKeys = new Set();
  /** Decides from its index in `calls` whether a call rejects. */
  shouldFailCall = (_callIndex: number) => false;
  /** The latency of a call, in microtasks. Unequal latencies reorder concurrent calls. */
  getLatency = (_callIndex: number) => 0;

  constructor(values = {}) {
    this.values = new Map(Object.entries(values));
  }

  getWrittenKeys() {
    return this.calls.filter(call => call.isWrite).flatMap(call => call.keys);
  }

  async getAllKeys() {
    await this.startCall('getAllKeys', []);
    return [...this.values.keys()];
  }

  async getItem(key) {
    await this.startCall('getItem', [key]);
    return this.values.get(key) ?? null;
  }

  async getMany(keys) {
    await this.startCall('getMany', keys);
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setItem(key, value) {
    await this.startCall('setItem', [key]);
    this.values.set(key, value);
  }

  async setMany(values) {
    await this.startCall('setMany', Object.keys(values));
    Object.keys(values).forEach(key => this.values.set(key, values[key]));
  }

  async removeItem(key) {
    await this.startCall('removeItem', [key]);
    this.values.delete(key);
  }

  private async startCall(method, keys) {
    const isWrite = !method.startsWith('get');
    const callIndex = this.calls.push({ method, keys, isWrite }) - 1;
    for (let remaining = this.getLatency(callIndex); remaining > 0; remaining--) {
      await Promise.resolve();
    }
    await (isWrite ? this.writes : this.reads).pass();
    const isUnreadable = !isWrite && keys.some(key => this.unreadableKeys.has(key));
    if (isUnreadable || this.shouldFailCall(callIndex)) {
      throw new Error(`FakeKeyValueStorage: ${method} failed at callIndex ${callIndex}`);
    }
  }
}
