import { writeFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../stack/chromium";
import { inRepository } from "../stack/paths";
import { clickSound } from "./click";
import { PICTURE_SIZE, PICTURES } from "./pictures";

async function main() {
  await writeFile(inRepository("assets/click.wav"), clickSound());

  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: PICTURE_SIZE, height: PICTURE_SIZE } });
  for (const [name, svg] of Object.entries(PICTURES)) {
    await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
    await page.screenshot({ path: inRepository("assets", name), omitBackground: true });
  }
  await browser.close();
}

void main();
