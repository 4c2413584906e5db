import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { watchedValue } from "./watchedValue";

/** In doubt the answer is yes, which costs only a request that fails. */
const seemsOnline = ({ isConnected }: NetworkState) => isConnected !== false;

export const online = watchedValue<boolean>({
  assumed: true,
  read: async () => seemsOnline(await getNetworkStateAsync()),
  watch: (onChange) => addNetworkStateListener((state) => onChange(seemsOnline(state))),
});
