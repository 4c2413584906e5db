import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { minutesInDay } from "date-fns/constants";
import type { SourceRow } from "../dataset";
import { createDice } from "../../../dice";

const KOREA_UTC_OFFSET_HOURS = 9;

const NOTICES: SourceRow[] = [
  {
    symBlkMsgTyp: "응급",
    symTypCod: "Y000",
    symTypCodMag: "응급실",
    symBlkMsg: "(예시) CT 점검으로 촬영이 늦어질 수 있음",
  },
  {
    symBlkMsgTyp: "응급",
    symTypCod: "Y000",
    symTypCodMag: "응급실",
    trtPrtCodMag: "안과",
    symBlkMsg: " (예시) 야간 진료 불가",
  },
  {
    symBlkMsgTyp: "중증",
    symTypCod: "Y0082",
    symTypCodMag: "[응급내시경] 영유아 위장관",
    symBlkMsg: "(예시) 의료진 부재로 불가",
  },
];

function koreanStamp(minutesFromNow: number): string {
  const shifted = addMinutes(addHours(Date.now(), KOREA_UTC_OFFSET_HOURS), minutesFromNow);
  return shifted.toISOString().replace(/\D/g, "").slice(0, "yyyyMMddHHmmss".length);
}

/** The counts never change, but they were always reported a moment ago. */
export function bedsRow({ hpid, dutyName }: SourceRow): SourceRow {
  const dice = createDice(`beds ${hpid}`);
  const total = dice.int(10, 40);
  return {
    hpid,
    dutyName,
    hvec: `${dice.chance(0.2) ? dice.int(-8, 0) : dice.int(1, total)}`,
    hvs01: `${total}`,
    ...(dice.chance(0.7) && { hv28: `${dice.int(-1, 4)}`, hvs02: "4" }),
    hvidate: koreanStamp(-dice.int(0, 3)),
    hvdnm: "예시 당직의",
    hv1: "02-0100-0001",
  };
}

export function noticeRows({ hpid }: SourceRow): SourceRow[] {
  const dice = createDice(`notices ${hpid}`);
  return NOTICES.filter(() => dice.chance(0.5)).map((notice) => ({
    hpid,
    ...notice,
    symBlkSttDtm: koreanStamp(-minutesInDay),
    symBlkEndDtm: koreanStamp(dice.int(1, 30) * minutesInDay),
  }));
}
