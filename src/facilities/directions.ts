import type { Facility } from "./facility";

export const MAP_APPS = ["naver", "kakao", "apple", "google"] as const;
export type MapApp = (typeof MAP_APPS)[number];

type Destination = Pick<Facility, "type" | "name" | "lat" | "lng">;

/** Google has no walking or driving routes in Korea, so the Korean maps come first. */
export function mapAppsOn(platform: string): MapApp[] {
  return ["naver", "kakao", platform === "ios" ? "apple" : "google"];
}

/** Its link is a web page too, so it opens with no map app installed. */
export const FALLBACK_MAP_APP: MapApp = "kakao";

export function directionsUrl(app: MapApp, { type, name, lat, lng }: Destination, bundleId: string): string {
  switch (app) {
    case "naver": {
      const mode = type === "aed" ? "walk" : "car";
      return `nmap://route/${mode}?dlat=${lat}&dlng=${lng}&dname=${encodeURIComponent(name)}&appname=${bundleId}`;
    }
    case "kakao": {
      // Kakao splits the path on commas and slashes even when they are encoded.
      const label = name.replace(/[,/\s]+/g, " ").trim();
      return `https://map.kakao.com/link/to/${encodeURIComponent(label)},${lat},${lng}`;
    }
    case "apple":
      return `https://maps.apple.com/?daddr=${lat},${lng}`;
    case "google":
      return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  }
}
