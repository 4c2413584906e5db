import { attempt } from "es-toolkit/util";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";
import { failureOfCode, failureOfText } from "./failure";

const SUCCESS = "00";

const code = z.union([z.string().trim(), z.number().transform(String)]);
const count = z.union([z.int().nonnegative(), z.string().trim().regex(/^\d+$/).transform(Number)]);

/** The service reports in one envelope, and the portal's gateway in front of it in another. */
const resultCodeSchema = z.union([
  z
    .object({ response: z.object({ header: z.object({ resultCode: code }) }) })
    .transform(({ response }) => response.header.resultCode),
  z
    .object({ OpenAPI_ServiceResponse: z.object({ cmmMsgHeader: z.object({ returnReasonCode: code }) }) })
    .transform((reply) => reply.OpenAPI_ServiceResponse.cmmMsgHeader.returnReasonCode),
]);

/** One result is an object rather than a list of one, and none is the empty string. */
const itemsSchema = z
  .object({ item: z.unknown() })
  .transform(({ item }) => [item ?? []].flat())
  .catch([]);

const pageSchema = z.object({ response: z.object({ body: z.object({ items: itemsSchema, totalCount: count }) }) });

// Values stay text, or "0900" would become 900. `htmlEntities` is what decodes numeric references such as &#13;.
const xmlParser = new XMLParser({ parseTagValue: false, htmlEntities: true });

/** XML can come back even though JSON was asked for. */
function parseBody(text: string): unknown {
  // Copied, because each parsed value is a slice that would keep the whole page's text in memory.
  return text.trimStart().startsWith("<") ? structuredClone(xmlParser.parse(text)) : JSON.parse(text);
}

/** Success is result code "00" and nothing else, whatever the HTTP status. */
export function readPage(status: number, text: string): { items: unknown[]; totalCount: number } {
  const [, body] = attempt(() => parseBody(text));
  const resultCode = resultCodeSchema.safeParse(body).data;
  if (resultCode === undefined) throw failureOfText(status, text);
  if (resultCode !== SUCCESS) throw failureOfCode(resultCode);
  const page = pageSchema.safeParse(body);
  if (!page.success) throw failureOfText(status, text);
  return page.data.response.body;
}
