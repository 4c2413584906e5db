import type { GuideEntry } from "../../guide";
import * as step from "../common/step";

export const snakeBite: GuideEntry = {
  id: "snake-bite",
  title: { ko: "뱀에 물렸을 때", en: "Snake bite" },
  keywords: { ko: ["뱀", "뱀에 물렸어요", "독사", "살모사", "뱀 물림"], en: ["snake", "viper", "venom", "snakebite"] },
  steps: [
    { ko: "뱀이 닿지 않는 곳으로 천천히 물러나세요.", en: "Back slowly out of the snake's reach." },
    step.call119,
    {
      ko: "앉거나 누워 물린 곳을 움직이지 말고, 심장보다 높지 않게 두세요.",
      en: "Sit or lie down, with the bitten part still and no higher than the heart.",
    },
    step.removeRings,
    {
      ko: "깨끗한 천으로 가볍게 덮으세요. 붕대를 감을지는 119의 안내를 따르세요.",
      en: "Cover it lightly with a clean cloth. Follow 119 on whether to bandage.",
    },
    { ko: "부은 곳의 경계와 시각을 펜으로 표시하세요.", en: "Mark the edge of the swelling and the time with a pen." },
  ],
  warnings: [
    { ko: "상처를 째거나 입으로 독을 빨지 마세요.", en: "Do not cut the bite or suck out venom." },
    {
      ko: "끈으로 꽉 묶거나 얼음, 된장, 소주를 대지 마세요.",
      en: "Do not tie it tightly, or use ice, doenjang (soybean paste) or soju.",
    },
    {
      ko: "뛰거나, 술을 마시거나, 뱀을 잡으려 하지 마세요.",
      en: "Do not run, drink alcohol or try to catch the snake.",
    },
  ],
  callWhen: [{ ko: "뱀에 물렸으면 증상이 없어도 바로", en: "At once for any snake bite, even with no symptoms" }],
  nextIds: ["waiting-for-help"],
  source: "CDC (via YourSun), What to do if a poisonous snake bites",
  sourceUrl:
    "https://www.yoursun.com/northport/news/woman-still-in-icu-after-snakebite/article_1b3b4582-fa43-11ed-9615-3f530d99ea35.html",
  reviewedOn: "2027-01-07",
};
