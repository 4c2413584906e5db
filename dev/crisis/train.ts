/** `npm run train`: teaches the crisis classifier from `examples/`, and writes its weights into the app. */
import { writeFileSync } from "node:fs";
import { inRepository } from "../stack/paths";
import { readExamples } from "./examples";
import { learn } from "./learn";

const examples = readExamples();
console.log(`Learning from ${examples.length.toLocaleString("en")} examples`);
const weights = learn(examples, (loss) => console.log(`Loss after another pass: ${loss.toFixed(3)}`));
writeFileSync(inRepository("src/search/crisis/classifier/weights.json"), `${JSON.stringify(weights, null, 2)}\n`);
