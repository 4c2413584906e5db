import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { groupBy, uniqBy } from "es-toolkit/array";
import type { Facility, Notice } from "../../../src/facilities/facility";
import { bedsOf, noticeOf } from "../rows/erStatus";
import { idOf } from "../rows/facility";
import type { Row } from "../rows/fields";
import { keep } from "./kept";
import { DAILY, keepPlaces, type Source } from "./lists";
import type { Circle } from "./placeIndex";
import { capReply } from "./replyCap";

/** A little over the slowest ER list's round trip, which is 2.2 s for beds. */
const patienceMs = 3_000;

const DIRECTORY = { ...DAILY, patienceMs };
/** 720 calls a day, of the 1,000 allowed. */
const BEDS = { keepMs: minutesToMilliseconds(2), patienceMs };
const NOTICES = { keepMs: minutesToMilliseconds(5), patienceMs };

function postingOf(row: Row): { id: string; notice: Notice } | null {
  const [id, notice] = [idOf("er", row), noticeOf(row)];
  return id && notice ? { id, notice } : null;
}

/** The three lists load side by side, and the ERs are still found when beds or notices fail or are slow. */
export function createErSearch(source: Source) {
  const { readList, now } = source;

  async function loadBeds() {
    return new Map(await readList({ operation: "erBeds", read: (row) => [idOf("er", row), bedsOf(row)] as const }));
  }

  async function loadNotices() {
    const postings = await readList({ operation: "erNotices", read: postingOf, mayBeEmpty: true });
    const distinct = uniqBy(postings, (posting) => JSON.stringify(posting));
    return groupBy(distinct, ({ id }) => id);
  }

  const directory = keepPlaces(source, "er", { operation: "erDirectory" }, DIRECTORY);
  const beds = keep(loadBeds, BEDS, now);
  const postings = keep(loadNotices, NOTICES, now);
  const hasNotEnded = ({ endsAt }: Notice) => endsAt === null || Date.parse(endsAt) > now();

  return async (circle: Circle): Promise<Facility[]> => {
    const [index, bedsById, postingsById] = await Promise.all([
      directory.required(),
      beds.optional(),
      postings.optional(),
    ]);
    return capReply(index.within(circle)).map((er) => {
      const notices = postingsById?.[er.id]?.map(({ notice }) => notice).filter(hasNotEnded) ?? [];
      return { ...er, ...bedsById?.get(er.id), ...(notices.length > 0 && { notices }) };
    });
  };
}
