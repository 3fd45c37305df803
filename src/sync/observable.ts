import type { Unsubscribe } from '../services/types';

/** A value with change listeners, in the shape that `useSyncExternalStore` takes. */
export class Observable<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      [...this.listeners].forEach(listener => listener(value));
    }
  }
}
