type Operation = { path: string; pageSize: number; timeoutMs: number };

/** `Q0` is a province and `QD` a department. The provider never learns anything finer. */
export type Filter = { Q0?: string; QD?: string };

/** A short list is one small page, so a stalled call is given up and repeated sooner. */
const SHORT_LIST = { pageSize: 1_000, timeoutMs: 6_000 };
const LONG_PAGE_TIMEOUT_MS = 20_000;

/** The misspellings are the provider's. */
export const OPERATIONS = {
  erDirectory: { path: "ErmctInfoInqireService/getEgytListInfoInqire", ...SHORT_LIST },
  erBeds: { path: "ErmctInfoInqireService/getEmrrmRltmUsefulSckbdInfoInqire", ...SHORT_LIST },
  erNotices: { path: "ErmctInfoInqireService/getEmrrmSrsillDissMsgInqire", ...SHORT_LIST },
  childClinics: { path: "HsptlAsembySearchService/getBabyListInfoInqire", ...SHORT_LIST },
  hospitals: {
    path: "HsptlAsembySearchService/getHsptlMdcncListInfoInqire",
    pageSize: 10_000,
    timeoutMs: LONG_PAGE_TIMEOUT_MS,
  },
  pharmacies: {
    path: "ErmctInsttInfoInqireService/getParmacyFullDown",
    pageSize: 5_000,
    timeoutMs: LONG_PAGE_TIMEOUT_MS,
  },
  aeds: { path: "AEDInfoInqireService/getAedFullDown", pageSize: 5_000, timeoutMs: LONG_PAGE_TIMEOUT_MS },
} satisfies Record<string, Operation>;

export type OperationName = keyof typeof OPERATIONS;
