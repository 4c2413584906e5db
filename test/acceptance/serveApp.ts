import { chromiumOptions } from "../../dev/stack/chromium";
import { serveExport } from "../../dev/stack/webApp";

/** Exports the app once for all workers, unless APP_URL names one that is already served. */
export default async function serveApp() {
  // A missing browser is reported before the slow export, not after it.
  chromiumOptions();
  if (process.env.APP_URL) return;
  const app = await serveExport();
  process.env.APP_URL = app.url;
  return app.close;
}
