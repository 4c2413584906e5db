import { isAnyOf, type Middleware } from "@reduxjs/toolkit";
import pTimeout from "p-timeout";
import type { Services } from "../../services/services";
import { historyCleared } from "../checks";
import { expiredListsDropped } from "../facilityLists";
import type { RootState } from "../reducer";
import { readEnded, saveEnded } from "../storageStatus";
import { CACHE, CHECKS, USER_COLLECTIONS } from "./collections";
import { APP_PREFIX } from "./keys";
import { createMirror } from "./mirror";
import { everythingErased, readRequested, saveRetried } from "./requests";

/** Storage that has not answered by now is reported as failed. A late answer still counts. */
const STORAGE_DEADLINE_MS = 5_000;

const forcesSave = isAnyOf(everythingErased, historyCleared, saveRetried);
/** Clearing History also removes its unreadable records, which changes what there is to report. */
const forcesRead = isAnyOf(readRequested, historyCleared);

export function persistTo({ storage, clock }: Services): Middleware<object, RootState> {
  return (store) => {
    const mirror = createMirror(storage, store);
    let queue: Promise<unknown> = Promise.resolve();

    function inTurn(job: () => Promise<unknown>, onFailure: () => void) {
      const done = queue.then(job);
      queue = done.catch(() => undefined);
      pTimeout(done, { milliseconds: STORAGE_DEADLINE_MS }).catch(onFailure);
    }

    const read = () =>
      inTurn(
        async () => {
          store.dispatch(readEnded(await mirror.read()));
          store.dispatch(expiredListsDropped(clock.now().toISOString()));
        },
        () => store.dispatch(readEnded("failed")),
      );

    const save = () =>
      inTurn(
        () => mirror.save().then(() => store.dispatch(saveEnded({ failed: false }))),
        () => store.dispatch(saveEnded({ failed: true })),
      );

    return (next) => (action) => {
      const before = store.getState();
      const result = next(action);
      const changed = [...USER_COLLECTIONS, CACHE].some(
        ({ recordsIn }) => recordsIn(before) !== recordsIn(store.getState()),
      );

      if (everythingErased.match(action)) mirror.wipeOnNextSave(APP_PREFIX);
      if (historyCleared.match(action)) mirror.wipeOnNextSave(CHECKS.prefix);
      if (changed || forcesSave(action)) save();
      if (forcesRead(action)) read();
      return result;
    };
  };
}
