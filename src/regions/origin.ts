import type { Localized } from "../catalog/localized";
import type { Point } from "../facilities/facility";
import { DISTRICTS, type District } from "./districts";
import { everydayName } from "./spellings";

/** A district's centre, as the settings keep it. */
export type Area = Point & { name: string };

export type NoPositionReason = "denied" | "unavailable" | "abroad";

/** Where distances are measured from. An area's centre is never passed off as the person's own position. */
export type KnownOrigin = { status: "own"; point: Point; approximate: boolean } | { status: "area"; point: Area };
export type Origin = KnownOrigin | { status: "locating" } | { status: "needsArea"; reason: NoPositionReason };

export function areaOf({ sidoKo, nameKo, lat, lng }: District): Area {
  return { name: `${sidoKo} ${nameKo}`, lat, lng };
}

/** A saved area can outlive its district, and then has only its saved name. */
export function areaName({ name }: Area): Localized {
  const district = DISTRICTS.find((candidate) => areaOf(candidate).name === name);
  if (!district) return { ko: name, en: name };
  const { nameKo, nameEn, sidoKo, sidoEn } = district;
  // Five cities have a Jung-gu.
  const isShared = DISTRICTS.some((other) => other !== district && other.nameKo === nameKo);
  return isShared
    ? { ko: `${everydayName(sidoKo)} ${nameKo}`, en: `${nameEn}, ${sidoEn}` }
    : { ko: nameKo, en: nameEn };
}
