import { readFileSync } from "node:fs";
import path from "node:path";

export const DATA_DIR = path.join(__dirname, "data");

export function readRows<Row>(file: string): Row[] {
  const lines = readFileSync(file, "utf8").split("\n");
  return lines.filter((line) => line.trim() !== "").map((line): Row => JSON.parse(line.trim()));
}

export function rate<Row>(rows: Row[], counts: (row: Row) => unknown): string {
  const count = rows.filter(counts).length;
  return rows.length === 0 ? "none" : `${((100 * count) / rows.length).toFixed(1)}% (${count}/${rows.length})`;
}
