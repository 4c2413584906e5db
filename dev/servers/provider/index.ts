import { clamp } from "es-toolkit/math";
import { findKey } from "es-toolkit/object";
import { z } from "zod";
import { OPERATIONS, type OperationName } from "../../../functions/src/provider/operations";
import { startStandIn, type Call, type Reply } from "../standIn";
import { readBulkData } from "./bulk";
import type { Dataset, SourceRow } from "./dataset";
import { sampleData } from "./samples";
import { ERROR_FORMS, pageReply, type ErrorForm } from "./wire";

const BASE_PATH = "/B552657";

const controlSchema = z.object({
  /** `measured` takes as long as the real service. `partial` promises more rows than it sends. */
  mode: z.enum(["ok", "failing", "slow", "measured", "empty", "partial"]),
  /** The mode holds for these operations, from this page on. Everything else is served as usual. */
  operations: z.array(z.enum(Object.keys(OPERATIONS) as OperationName[])).optional(),
  fromPage: z.int().default(1),
  /** How `failing` fails. */
  form: z.enum(Object.keys(ERROR_FORMS) as ErrorForm[]).default("envelope"),
  code: z.string().default("01"),
  /** How slow `slow` is. */
  delayMs: z.number().default(30_000),
  /** In any mode: the most rows a page holds whatever was asked for, and XML even when JSON was asked for. */
  maxRows: z.int().positive().optional(),
  xmlOnly: z.boolean().default(false),
});
export type ProviderControl = z.input<typeof controlSchema>;

type Options = {
  port?: number;
  /** A folder of real rows to serve in place of the fictional ones. */
  dataDir?: string;
  /** Or the lists themselves. Any left out are empty. */
  data?: Partial<Dataset>;
  /** The only key accepted. Without it, any key is. */
  key?: string;
};

/** Others measured 1.2 s for 1,000 rows, 3.2 s for 10,000, and 2.2 s for beds. */
export function measuredDelayMs(operation: OperationName, rowCount: number): number {
  return operation === "erBeds" ? 2_200 : 1_200 + ((rowCount - 1_000) * 2_000) / 9_000;
}

/** An outdated or unknown province name matches nothing, and is no error. */
function filterRows(rows: SourceRow[], query: URLSearchParams): SourceRow[] {
  const [province, department, kind] = [query.get("Q0"), query.get("QD"), query.get("QZ")];
  return rows.filter(
    (row) =>
      (!province || row.dutyAddr?.startsWith(province)) &&
      (!department || row.x_departments?.includes(department)) &&
      (!kind || row.dutyDiv === kind),
  );
}

/** Korea's public facility API, in its own wire format. */
export async function startProvider({ port = 0, dataDir, data, key }: Options = {}) {
  const lists: Partial<Dataset> = data ?? (dataDir ? readBulkData(dataDir) : sampleData());
  const calls: { operation: OperationName; query: Record<string, string> }[] = [];
  let settings = controlSchema.parse({ mode: "ok" });

  function control(next: unknown) {
    settings = controlSchema.parse(next);
  }

  function answer({ url }: Call): Reply {
    const query = url.searchParams;
    const operation = findKey(OPERATIONS, ({ path }) => url.pathname === `${BASE_PATH}/${path}`);
    if (!operation) return ERROR_FORMS.gatewayXml("12", "NO_OPENAPI_SERVICE_ERROR");
    calls.push({ operation, query: Object.fromEntries(query) });
    const givenKey = query.get("serviceKey");
    if (!givenKey || (key && givenKey !== key))
      return ERROR_FORMS.gatewayXml("30", "SERVICE_KEY_IS_NOT_REGISTERED_ERROR");

    const pageNo = Number(query.get("pageNo") ?? 1);
    const isAffected = (settings.operations?.includes(operation) ?? true) && pageNo >= settings.fromPage;
    const mode = isAffected ? settings.mode : "ok";
    // The message quotes the URL, key and all, so that passing it on or logging it shows up as a leak.
    if (mode === "failing") return ERROR_FORMS[settings.form](settings.code, `ERROR at ${url.pathname}${url.search}`);

    const rows = mode === "empty" ? [] : filterRows(lists[operation]?.() ?? [], query);
    const numOfRows = Math.min(Number(query.get("numOfRows") ?? 10), settings.maxRows ?? Infinity);
    const format = query.get("_type") === "json" && !settings.xmlOnly ? "json" : "xml";
    const sent = mode === "partial" ? rows.slice(0, rows.length / 2) : rows;
    const reply = pageReply(format, sent, { numOfRows, pageNo, totalCount: rows.length });
    if (mode === "slow") return { ...reply, delayMs: settings.delayMs };
    const rowCount = clamp(rows.length - (pageNo - 1) * numOfRows, 0, numOfRows);
    return mode === "measured" ? { ...reply, delayMs: measuredDelayMs(operation, rowCount) } : reply;
  }

  const { origin, close } = await startStandIn(port, { answer, control });
  return { url: `${origin}${BASE_PATH}`, close, control, calls };
}
