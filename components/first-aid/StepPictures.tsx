import type { Guide } from "../../src/first-aid/guide";
import { Illustration } from "./illustrations/Illustration";

export function StepPictures({ guide, step }: { guide: Guide; step: number }) {
  return guide.images
    .filter((image) => image.step === step)
    .map(({ key }) => <Illustration key={key} imageKey={key} />);
}
