import { DEPARTMENT_CODES } from "../../../../functions/src/provider/departmentCodes";
import { AED_DAYS, DUTY_DAYS, SUNDAY_FLAGS } from "../../../../functions/src/rows/hours";
import { DEPARTMENT_NAMES, type Department } from "../../../../src/catalog/departments";
import type { Point } from "../../../../src/facilities/facility";
import { hoursFields, type SourceRow } from "../dataset";
import type { Dice } from "../../../dice";
import { buildingWeek, childClinicWeek, clinicWeek, pharmacyWeek } from "./timetables";

export type Site = Point & { province: string; district: string };

const NAMES = [
  "가람",
  "나래",
  "누리",
  "다솜",
  "라온",
  "마루",
  "미르",
  "보람",
  "새봄",
  "소담",
  "아람",
  "여울",
  "이든",
  "푸른",
  "한결",
  "해솔",
];
const BUILDINGS = ["아파트", "주민센터", "도서관", "체육관", "초등학교", "빌딩", "복지관"];
const PLACEMENTS = [
  "1층 로비",
  "정문 경비실",
  "관리사무소 앞",
  "2층 엘리베이터 옆",
  "안내 데스크",
  "지하 1층 주차장 입구",
];
const LUNCH_NOTES = ["점심시간 13:00~14:00", "점심 12:30~13:30 ", "휴게시간 12:30~14:00, 마감 30분 전까지 접수"];
const OFTEN_ALSO_LISTED = (
  ["internalMedicine", "familyMedicine", "paediatrics", "dermatology", "ent", "orthopaedics"] as const
).map((department) => DEPARTMENT_CODES[department]);

/** Makes fictional rows. Every name starts with 예시 ("example"). */
export function createRowMaker(dice: Dice) {
  let serial = 0;

  const name = (kind: string) => `예시 ${dice.pick(NAMES)}${kind}`;
  const street = () => `예시로 ${dice.int(1, 400)}, ${dice.int(1, 5)}층 (예시동)`;
  const position = ({ lat, lng }: Site) => ({ wgs84Lat: lat.toFixed(10), wgs84Lon: lng.toFixed(10) });

  /** No Korean exchange starts with 0, so none of these can ring. They are typed as untidily as real ones. */
  const phone = () => ["02", `0${dice.int(100, 999)}`, dice.int(1000, 9999)].join(dice.pick(["-", "-", "-", "", "--"]));

  function institution(site: Site, kind: string, week: string[]): SourceRow {
    return {
      hpid: `X${String(++serial).padStart(7, "0")}`,
      dutyName: name(kind),
      dutyAddr: `${site.province} ${site.district} ${street()}`,
      dutyTel1: phone(),
      dutyMapimg: "예시 사거리에서 걸어서 3분",
      postCdn1: "000",
      postCdn2: "00 ",
      ...position(site),
      ...hoursFields(DUTY_DAYS, week),
    };
  }

  function practice(site: Site, kind: string, dutyDiv: string, codes: string[], week = clinicWeek(dice)): SourceRow {
    return {
      ...institution(site, kind, week),
      dutyDiv,
      dutyEmcls: "G099",
      dutyEmclsName: "응급의료기관 이외",
      dutyEryn: "2",
      [dice.pick(["dutyEtc", "dutyInf"])]: dice.chance(0.6) ? dice.pick(LUNCH_NOTES) : "",
      x_departments: codes.join(),
    };
  }

  return {
    pharmacy: (site: Site) => institution(site, "약국", pharmacyWeek(dice)),

    clinic(site: Site, department: Department): SourceRow {
      const kind = `${DEPARTMENT_NAMES[department].ko}의원`;
      if (department === "dentistry") return practice(site, kind, "N", []);
      const alsoListed = OFTEN_ALSO_LISTED.filter(() => dice.chance(0.25));
      return practice(site, kind, "C", [DEPARTMENT_CODES[department], ...alsoListed]);
    },

    /** Kinds that the function must leave out. */
    unsuitable: (site: Site) =>
      dice.chance(0.2) ? practice(site, "요양병원", "D", OFTEN_ALSO_LISTED) : practice(site, "한의원", "G", []),

    childClinic: (site: Site) =>
      practice(site, "달빛어린이의원", "C", [DEPARTMENT_CODES.paediatrics], childClinicWeek(dice)),

    generalHospital: (site: Site, dutyEmcls: string): SourceRow => ({
      ...practice(site, "종합병원", "A", Object.values(DEPARTMENT_CODES)),
      dutyEmcls,
      dutyEmclsName: "",
      dutyEryn: "1",
      dutyTel3: phone(),
    }),

    aed(site: Site): SourceRow {
      const sundays = dice.pick(["YYYYY", "YYYYY", "YYYYY", "YYYYY", "YNYNY"]);
      return {
        serialSeq: `000-000000-${String(++serial).padStart(6, "0")}`,
        org: name(dice.pick(BUILDINGS)),
        sido: site.province,
        gugun: site.district,
        buildAddress: `예시로 ${dice.int(1, 400)} (예시동)`,
        buildPlace: dice.pick(PLACEMENTS),
        clerkTel: dice.chance(0.1) ? `010-0${dice.int(100, 999)}-0000` : phone(),
        manager: "예**",
        managerTel: "010********",
        mfg: "예시메디컬",
        model: "SAMPLE-100",
        ...position(site),
        ...hoursFields(AED_DAYS, buildingWeek(dice)),
        ...Object.fromEntries(SUNDAY_FLAGS.map((flag, week) => [flag, sundays[week]])),
      };
    },
  };
}
