import { zip } from "es-toolkit/array";
import type { OperationName } from "../../../functions/src/provider/operations";
import type { DayFields } from "../../../functions/src/rows/hours";

/** A row before it goes on the wire. `x_` fields are never sent; `x_departments` holds the `QD` codes that find it. */
export type SourceRow = Record<string, string | undefined>;

/** Each list is asked for on every call, so that sample beds and notices can be dated now. */
export type Dataset = Record<OperationName, () => SourceRow[]>;

/** `week` holds a span such as "0900-1800" for Monday to Sunday and a holiday, or nothing on a closed day. */
export function hoursFields(fields: DayFields, week: (string | undefined)[]): SourceRow {
  return Object.fromEntries(fields.flatMap((pair, day) => zip(pair, week[day]?.split("-") ?? [])));
}
