/** Writes assets/licences.json from what `npx expo export --source-maps` really bundled. Pass the export's folder. */
import { groupBy, sortBy, uniq } from "es-toolkit";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { inRepository } from "../stack/paths";

const COPYRIGHT_LINE = /^\s*(Copyright (\(c\)|©|\d|OpenJS)|©).*$/gim;

const read = (...parts: string[]) => readFileSync(path.join(...parts), "utf8");

function bundledPackages(exportFolder: string): string[] {
  const maps = readdirSync(exportFolder, { recursive: true, encoding: "utf8" }).filter((file) => file.endsWith(".map"));
  const sources = maps.flatMap((map): string[] => JSON.parse(read(exportFolder, map)).sources);
  return uniq(sources.flatMap((source) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source) ?? []));
}

function creditFor(folder: string) {
  const { name, license }: { name: string; license: string } = JSON.parse(read(folder, "package.json"));
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  return { name, licence: license, text: file ? read(folder, file) : "" };
}

const credits = [
  ...bundledPackages(process.argv[2] ?? "dist").map((folder) => creditFor(inRepository(folder))),
  { name: "Pretendard", licence: "OFL-1.1", text: read(inRepository("assets/fonts/OFL.txt")) },
];

const licences = Object.entries(groupBy(sortBy(credits, ["name"]), ({ licence }) => licence)).map(
  ([licence, works]) => {
    // The shortest copy is the one with nothing but the licence in it.
    const [plainest = ""] = works
      .map(({ text }) => text)
      .filter(Boolean)
      .sort((a, b) => a.length - b.length);
    return {
      licence,
      notices: uniq(
        works.map(({ name, text }) =>
          [name, ...(text.match(COPYRIGHT_LINE) ?? [])].map((line) => line.trim()).join("\n"),
        ),
      ),
      terms: plainest
        .replace(COPYRIGHT_LINE, "")
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
        .join("\n\n"),
    };
  },
);

writeFileSync(inRepository("assets/licences.json"), `${JSON.stringify(licences, null, 2)}\n`);
