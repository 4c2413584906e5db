import { configureStore, type ThunkAction, type UnknownAction } from "@reduxjs/toolkit";
import type { Services } from "../services/services";
import { persistTo } from "./persistence/middleware";
import { readRequested } from "./persistence/requests";
import { reducer, type RootState } from "./reducer";

/** Makes the store and starts reading what the device has saved. */
export function createStore(services: Services) {
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      // The two checks walk the whole state on every action, which is too slow with a long History.
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).concat(
        persistTo(services),
      ),
  });
  store.dispatch(readRequested());
  return store;
}

export type AppDispatch = ReturnType<typeof createStore>["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
