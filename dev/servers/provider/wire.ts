import { escape } from "es-toolkit/string";
import { json, plain, type Reply } from "../standIn";
import type { SourceRow } from "./dataset";

type Format = "json" | "xml";

function toXml(value: unknown, tag?: string): string {
  if (Array.isArray(value)) return value.map((item) => toXml(item, tag)).join("");
  const inside =
    typeof value === "object" && value !== null
      ? Object.entries(value)
          .map(([name, child]) => toXml(child, name))
          .join("")
      : escape(String(value));
  return tag ? `<${tag}>${inside}</${tag}>` : inside;
}

function encode(format: Format, value: unknown, status = 200): Reply {
  if (format === "json") return json(value, status);
  return { status, type: "text/xml", body: `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>${toXml(value)}` };
}

/** Empty fields are left out, and digits become numbers unless they start with a zero. */
function toItem(row: SourceRow, rnum: number) {
  const item: Record<string, string | number> = { rnum };
  for (const [field, value] of Object.entries(row)) {
    if (value && !field.startsWith("x_")) item[field] = /^(0|-?[1-9]\d*(\.\d+)?)$/.test(value) ? Number(value) : value;
  }
  return item;
}

type Page = { pageNo: number; numOfRows: number; totalCount: number };

export function pageReply(format: Format, rows: SourceRow[], page: Page): Reply {
  const skipped = (page.pageNo - 1) * page.numOfRows;
  const item = rows.slice(skipped, skipped + page.numOfRows).map((row, index) => toItem(row, skipped + index + 1));
  const items = item.length === 0 ? "" : { item: item.length === 1 ? item[0] : item };
  const header = { resultCode: "00", resultMsg: "NORMAL SERVICE." };
  return encode(format, { response: { header, body: { items, ...page } } });
}

function gatewayError(format: Format, code: string, message: string): Reply {
  const cmmMsgHeader = { errMsg: "SERVICE ERROR", returnAuthMsg: message, returnReasonCode: code };
  return encode(format, { OpenAPI_ServiceResponse: { cmmMsgHeader } });
}

/** Every form a failure takes. Those with a code come with HTTP 200. */
export const ERROR_FORMS = {
  envelope: (code, resultMsg) => json({ response: { header: { resultCode: code, resultMsg } } }),
  gatewayJson: (code, message) => gatewayError("json", code, message),
  gatewayXml: (code, message) => gatewayError("xml", code, message),
  unauthorized: () => plain("Unauthorized", 401),
  forbidden: () => plain("Forbidden", 403),
  quotaText: () => plain("API token quota exceeded", 429),
  serverError: (_code, message) => plain(message, 502),
  maintenancePage: () => ({ status: 200, type: "text/html", body: "<html><body>점검 중입니다</body></html>" }),
  cutShort: () => ({ ...json(null), body: '{"response":{"header":{"resultCode":"00"},"body":{"items":{"item":[{' }),
} satisfies Record<string, (code: string, message: string) => Reply>;

export type ErrorForm = keyof typeof ERROR_FORMS;
