import { findKey } from "es-toolkit/object";
import type { StackRoutes, TabRoutes } from "../../../app/navigation/routes";
import type { TextKey } from "../../../src/i18n/translate";
import type { View } from "./view";
import { reads, says } from "./words";

type Route = Exclude<keyof StackRoutes, "Tabs"> | keyof TabRoutes;
type Sign = (view: View) => boolean;

function titled(...keys: TextKey[]): Sign {
  return ({ title }) => keys.some((key) => reads(title, key));
}

function saying(key: TextKey): Sign {
  return (view) => says(view, key);
}

/** How a person would tell the screens apart. The first match counts. */
const ROUTE_SIGNS: Record<Route, Sign> = {
  Gate: saying("disclaimer.accept"),
  Home: saying("home.recent"),
  Map: titled("tabs.Map"),
  History: titled("tabs.History"),
  Settings: titled("tabs.Settings"),
  Suggestions: titled("suggestions.title"),
  StepPicker: titled("picker.title"),
  ShowToStaff: titled("staff.title"),
  ShowDriver: titled("staff.showDriver"),
  Text119: titled("text119.title"),
  NoDialer: titled("noDialer.title"),
  CprCoach: titled("cpr.title"),
  Nearest: titled("nearest.er", "nearest.aed"),
  Region: titled("region.title"),
  Disclaimer: titled("disclaimer.title"),
  About: titled("about.title"),
  Licences: titled("about.licences"),
  Questions: saying("questions.number"),
  Result: saying("result.share"),
  Emergency: saying("emergency.nearestErs"),
  FacilityDetail: saying("facility.directions"),
  GuideSteps: saying("firstAid.step"),
  Guide: saying("firstAid.stepMode"),
  Guides: saying("firstAid.title"),
};

const SIGNS = {
  ...ROUTE_SIGNS,
  Gone: saying("result.gone"),
  Recovery: ({ lines }) => lines.some((line) => line.includes("Something went wrong")),
  Starting: ({ lines }) => lines.includes("바로길 Barogil"),
} satisfies Record<string, Sign>;

export type ScreenName = keyof typeof SIGNS | "Unknown";

export const ROUTES = Object.keys(ROUTE_SIGNS);

export const screenOf = (view: View): ScreenName => findKey(SIGNS, (isOn) => isOn(view)) ?? "Unknown";
