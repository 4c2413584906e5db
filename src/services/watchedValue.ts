import { once } from "es-toolkit/function";
import { bestEffort } from "./bestEffort";
import type { Signal } from "./services";

type Source<Value> = {
  /** Holds until the phone first answers. */
  assumed: Value;
  read: () => Promise<Value>;
  watch: (onChange: (value: Value) => void) => unknown;
};

/** A signal over something the phone reports only asynchronously. It is watched from first use until the app ends. */
export function watchedValue<Value>({ assumed, read, watch }: Source<Value>): Signal<Value> {
  const listeners = new Set<() => void>();
  let reported: Value | undefined;

  function report(value: Value) {
    reported = value;
    listeners.forEach((listener) => listener());
  }

  const start = once(() => {
    watch(report);
    // A change that arrives during the first read is newer than its answer.
    bestEffort(read().then((value) => report(reported ?? value)));
  });

  return {
    get() {
      start();
      return reported ?? assumed;
    },
    subscribe(listener) {
      start();
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
