type Operation = {
  path: string;
  pageSize: number;
  timeoutMs: number;
  /** For a list of several pages: asking for one row learns its length a second sooner than a full page. */
  countsFirst: boolean;
};

/** `Q0` is a province and `QD` a department. The provider never learns anything finer. */
export type Filter = { Q0?: string; QD?: string };

/** A short list is one small page, so a stalled call is given up and repeated sooner. */
const SHORT_LIST = { pageSize: 1_000, timeoutMs: 6_000, countsFirst: false };
const PROVINCE_LIST = { pageSize: 10_000, timeoutMs: 20_000, countsFirst: true };
const NATIONAL_LIST = { pageSize: 5_000, timeoutMs: 20_000, countsFirst: true };

/** The misspellings are the provider's. */
export const OPERATIONS = {
  erDirectory: { path: "ErmctInfoInqireService/getEgytListInfoInqire", ...SHORT_LIST },
  erBeds: { path: "ErmctInfoInqireService/getEmrrmRltmUsefulSckbdInfoInqire", ...SHORT_LIST },
  erNotices: { path: "ErmctInfoInqireService/getEmrrmSrsillDissMsgInqire", ...SHORT_LIST },
  childClinics: { path: "HsptlAsembySearchService/getBabyListInfoInqire", ...SHORT_LIST },
  hospitals: { path: "HsptlAsembySearchService/getHsptlMdcncListInfoInqire", ...PROVINCE_LIST },
  pharmacies: { path: "ErmctInsttInfoInqireService/getParmacyFullDown", ...NATIONAL_LIST },
  aeds: { path: "AEDInfoInqireService/getAedFullDown", ...NATIONAL_LIST },
} satisfies Record<string, Operation>;

export type OperationName = keyof typeof OPERATIONS;
