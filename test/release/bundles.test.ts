import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "@jest/globals";
import { sumBy } from "es-toolkit/math";
import { inRepository } from "../../dev/stack/paths";
import { expo, sampleSettings } from "./expo";

const SIZE_BUDGET_MB = 10.3;

mkdirSync(inRepository(".expo"), { recursive: true });
const folder = mkdtempSync(inRepository(".expo", "release-"));
const exported = (file: string) => path.join(folder, "export", file);
const readJson = (file: string) => JSON.parse(readFileSync(exported(file), "utf8"));
const filesOf = (platform: string) => readJson("metadata.json").fileMetadata[platform];
const megabytes = (files: string[]) => sumBy([...new Set(files)], (file) => statSync(exported(file)).size) / 1e6;

beforeAll(() => {
  expo(["export", "--source-maps", "--output-dir", exported(".")], inRepository(), sampleSettings(folder));
});

afterAll(() => rmSync(folder, { recursive: true }));

describe.each(["android", "ios"])("the %s release bundle", (platform) => {
  const ownSources = (): string[] =>
    readJson(`${filesOf(platform).bundle}.map`).sources.filter((source) => !source.includes("node_modules"));

  test("holds the app and its real adapters", () => {
    expect(ownSources()).toEqual(
      expect.arrayContaining(["/app/App.tsx", "/src/services/GoogleMap.tsx", "/src/services/deployedBackend.ts"]),
    );
  });

  test("holds nothing from dev/, test/ or functions/", () => {
    expect(ownSources().filter((source) => /^\/(dev|test|functions)\//.test(source))).toEqual([]);
  });
});

test(`Android's bytecode and assets weigh less than ${SIZE_BUDGET_MB} MB`, () => {
  const { bundle, assets } = filesOf("android");
  const [bytecodeMb, assetsMb] = [megabytes([bundle]), megabytes(assets.map((asset) => asset.path))];
  console.log(`Android: ${bytecodeMb.toFixed(2)} MB of bytecode and ${assetsMb.toFixed(2)} MB of assets`);
  expect(bytecodeMb + assetsMb).toBeLessThan(SIZE_BUDGET_MB);
});
