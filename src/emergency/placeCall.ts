import { telUrl } from "../facilities/phone";
import type { Links } from "../services/services";

/**
 * Opens the dialer without asking first whether it can be opened, as phones answer that wrongly both ways.
 * A tablet may take the link and place no call, so there `onNoDialer` always runs.
 */
export function placeCall(links: Links, number: string, onNoDialer: () => void): void {
  const opening = links.open(telUrl(number));
  if (links.hasDialer()) {
    opening.catch(onNoDialer);
  } else {
    opening.catch(() => undefined);
    onNoDialer();
  }
}
