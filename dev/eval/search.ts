import { groupBy, uniq } from "es-toolkit/array";
import { memoize } from "es-toolkit/function";
import Fuse from "fuse.js";
import { readdirSync } from "node:fs";
import path from "node:path";
import { SYMPTOMS } from "../../src/catalog";
import { MAX_SUGGESTIONS } from "../../src/contracts/suggestSymptoms";
import { normalize } from "../../src/search/normalize";
import { searchSymptoms } from "../../src/search/symptomSearch";
import { DATA_DIR, forumHalves, rate, readRows } from "./rows";

export type Phrase = { text: string; lang: string; label: string };

/** The best of a sweep on the tuning phrases: one record a phrase, token search, and a threshold for each language. */
const FUSE_THRESHOLD = { ko: 0.5, en: 0.2 };

const fuse = memoize((threshold: number) => {
  const records = SYMPTOMS.flatMap(({ id, name, synonyms }) =>
    [name.ko, name.en, ...synonyms].map((text) => ({ id, text })),
  );
  return new Fuse(records, { keys: ["text"], useTokenSearch: true, ignoreLocation: true, threshold });
});

export function searchWithFuse(text: string): string[] {
  const query = normalize(text);
  const found = fuse(FUSE_THRESHOLD[/[가-힣]/.test(query) ? "ko" : "en"]).search(query);
  return uniq(found.map(({ item }) => item.id)).slice(0, MAX_SUGGESTIONS);
}

const searchWithOurs = (text: string) => searchSymptoms(text).map(({ symptomId }) => symptomId);

function scores(phrases: string, rows: Phrase[]) {
  return Object.entries(groupBy(rows, ({ lang }) => lang)).map(([language, inLanguage]) => {
    const [ours = [], theirs = []] = [searchWithOurs, searchWithFuse].map((search) =>
      inLanguage.map(({ text, label }) => search(text).indexOf(label)),
    );
    return {
      phrases,
      language,
      first: rate(ours, (place) => place === 0),
      "top five": rate(ours, (place) => place >= 0),
      "Fuse.js first": rate(theirs, (place) => place === 0),
      "Fuse.js top five": rate(theirs, (place) => place >= 0),
    };
  });
}

export function reportSearch(forumFile?: string): void {
  console.log("Symptom search. Targets on held-out phrases: 70% first, 90% in the top five, half of Fuse.js's misses.");
  const files = readdirSync(DATA_DIR).filter((file) => /^phrases.*\.jsonl$/.test(file));
  console.table([
    ...files.flatMap((file) => scores(file, readRows<Phrase>(path.join(DATA_DIR, file)))),
    ...forumHalves<Phrase>(forumFile).flatMap(({ name, rows }) => scores(name, rows)),
  ]);
}
