/**
 * Each record has its own key, `barogil/v1/<collection>/<id>`. A write is then all or nothing, a bad record
 * costs only itself, and a later format's records are never read or written over.
 */
const FORMAT_VERSION = 1;

export const APP_PREFIX = "barogil/";

export function prefixOf(collection: string): string {
  return `${APP_PREFIX}v${FORMAT_VERSION}/${collection}/`;
}

export function isFromNewerVersion(key: string): boolean {
  return Number(/^barogil\/v(\d+)\//.exec(key)?.[1]) > FORMAT_VERSION;
}
