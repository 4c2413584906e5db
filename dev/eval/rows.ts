import path from "node:path";
import { linesOf } from "../lines";

export const DATA_DIR = path.join(__dirname, "data");

export function readRows<Row>(file: string): Row[] {
  return linesOf(file).map((line): Row => JSON.parse(line.trim()));
}

/** The AskAPatient set is not kept in this repository, so there may be no file. */
export function forumHalves<Row>(file?: string): { name: string; rows: Row[] }[] {
  if (!file) return [];
  return ["forum, even rows (tuning)", "forum, odd rows (held out)"].map((name, remainder) => ({
    name,
    rows: readRows<Row>(file).filter((_, index) => index % 2 === remainder),
  }));
}

export function rate<Row>(rows: Row[], counts: (row: Row) => unknown): string {
  const count = rows.filter(counts).length;
  return rows.length === 0 ? "none" : `${((100 * count) / rows.length).toFixed(1)}% (${count}/${rows.length})`;
}
