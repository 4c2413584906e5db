import { useState } from "react";
import { directionsUrl, FALLBACK_MAP_APP, type MapApp } from "../facilities/directions";
import type { Facility } from "../facilities/facility";
import { useServices } from "./useServices";
import { useSettings } from "./useSettings";

/** Hands a place to a map app, asking which one only the first time. */
export function useDirections(facility: Facility) {
  const { links, app } = useServices();
  const [{ directionsApp }, changeSettings] = useSettings();
  const [step, setStep] = useState<"idle" | "choosing" | "failed">("idle");
  const open = (mapApp: MapApp) => links.open(directionsUrl(mapApp, facility, app.bundleId));

  function openIn(mapApp: MapApp) {
    setStep("idle");
    changeSettings({ directionsApp: mapApp });
    open(mapApp)
      .catch(() => open(FALLBACK_MAP_APP))
      .catch(() => setStep("failed"));
  }

  return {
    step,
    remembered: directionsApp,
    openIn,
    start: () => (directionsApp ? openIn(directionsApp) : setStep("choosing")),
    choose: () => setStep("choosing"),
    dismiss: () => setStep("idle"),
  };
}
