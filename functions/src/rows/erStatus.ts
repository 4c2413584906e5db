import type { Facility, Notice } from "../../../src/facilities/facility";
import { instantOf, numberOf, textOf, type Row } from "./fields";

type Beds = Pick<
  Facility,
  "erBedsAvailable" | "erBedsTotal" | "childBedsAvailable" | "childBedsTotal" | "statusUpdatedAt"
>;

/** Several times the largest ER. Counts beyond it, such as 12312, are someone's test. */
const MAX_BEDS = 300;

const THE_ER_ITSELF = "Y000";

function countOf(value: unknown): number | null {
  const count = numberOf(value);
  return count !== null && Number.isInteger(count) && Math.abs(count) <= MAX_BEDS ? count : null;
}

function wardOf(freeField: unknown, totalField: unknown): { free: number | null; total: number | null } {
  const [free, total] = [countOf(freeField), countOf(totalField)];
  return {
    // Below zero means over capacity.
    free: free === null ? null : Math.max(0, free),
    total: total !== null && total >= Math.max(1, free ?? 0) ? total : null,
  };
}

export function bedsOf(row: Row): Beds {
  const general = wardOf(row.hvec, row.hvs01);
  const children = wardOf(row.hv28, row.hvs02);
  // "0 of 0" is an ER with no children's beds, which is not the same as a full one.
  const hasNoChildWard = children.free === 0 && countOf(row.hvs02) === 0;
  // A missing count is left out, because a callable sends undefined as null and the app would refuse the ER.
  return {
    erBedsAvailable: general.free,
    statusUpdatedAt: instantOf(row.hvidate),
    ...(general.total !== null && { erBedsTotal: general.total }),
    ...(children.free !== null && !hasNoChildWard && { childBedsAvailable: children.free }),
    ...(children.total !== null && { childBedsTotal: children.total }),
  };
}

/** Null when it does not say what it is about: a bare "not possible" would read as the whole ER being shut. */
export function noticeOf(row: Row): Notice | null {
  const [text, code, name] = [textOf(row.symBlkMsg), textOf(row.symTypCod), textOf(row.symTypCodMag)];
  const procedure = code && name && code !== THE_ER_ITSELF ? { code, name } : null;
  if (!text || (!procedure && code !== THE_ER_ITSELF)) return null;
  return {
    text,
    procedure,
    department: textOf(row.trtPrtCodMag),
    startsAt: instantOf(row.symBlkSttDtm),
    endsAt: instantOf(row.symBlkEndDtm),
  };
}
