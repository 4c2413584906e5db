import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";
import { feverWithHeadacheAndGlare } from "../whole-body/blocks";
import { nearFumes } from "./blocks";

const where = ask("where", "머리 어디가 가장 아픈가요?", "Where does the head hurt most?", [
  answer("one-side", "한쪽 머리나 관자놀이", "One side, or a temple"),
  answer("front", "이마나 눈 주위", "The forehead, or around the eyes"),
  answer("back", "뒷머리", "The back of the head"),
  answer("all-over", "머리 전체", "All over"),
]);

export const headache: SymptomEntry = {
  id: "headache",
  name: { ko: "두통", en: "Headache" },
  synonyms: {
    ko: [
      "머리가 아파요",
      "편두통",
      "머리가 지끈거려요",
      "머리가 깨질 것 같아요",
      "머리가 터질 것 같아요",
      "골이 띵해요",
      "뒷골이 당겨요",
      "관자놀이 통증",
    ],
    en: [
      "head hurts",
      "migraine",
      "pounding head",
      "splitting head",
      "head about to burst",
      "pressure in the head",
      "pain in the temples",
      "tension headache",
      "throbbing head",
    ],
  },
  departments: ["neurology", "internalMedicine", "familyMedicine"],
  pharmacySuitable: true,
  firstAidId: "headache",
  relatedIds: ["dizziness", "sinus-pain", "head-injury"],
  seekCareIf: [
    {
      ko: "갑자기 극심해지거나 마비, 어눌한 말이 나타나요 (119)",
      en: "It turns sudden and severe, or comes with weakness or slurred speech (119)",
    },
    { ko: "열이 나면서 목이 뻣뻣하거나 계속 토해요", en: "There is fever with a stiff neck, or repeated vomiting" },
    { ko: "3일 넘게 계속되거나 점점 심해져요", en: "It lasts over 3 days or keeps getting worse" },
  ],
  questionSet: {
    id: "headache",
    questions: [
      anyOf("danger", "두통과 함께 이런 증상이 있나요?", "With the headache, are there any of these?", [
        sign.hadSeizure,
        sign.strokeSigns,
        sign.thunderclapHeadache,
        sign.newConfusion,
        sign.feverWithStiffNeck,
        feverWithHeadacheAndGlare,
        sign.nonFadingRash,
      ]),
      who,
      pregnancy,
      preEclampsiaSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Do any of these describe it?", [
        sign.suddenSightLoss,
        nearFumes,
        needsEr(
          "after-blow",
          "머리를 부딪친 뒤 두통이 있는데, 점점 심해지거나 토했거나 피를 묽게 하는 약을 먹어요",
          "A headache after a blow to the head, and worsening, vomiting or on a blood thinner",
          "head-injury",
        ),
        needsEr(
          "red-eye",
          "한쪽 눈이 빨갛고 아프며 흐리게 보여요",
          "One eye is red, painful and blurry",
          "vision-change",
        ),
        needsEr(
          "temple",
          "50세 이상이고, 관자놀이를 누르면 아프거나 씹을 때 턱이 아파요",
          "Aged 50 or over, with a tender temple or jaw pain when chewing",
          "waiting-for-help",
        ),
        needsEr(
          "fever-after-trip",
          "진드기 물림, 야외 활동, 열대 지역 여행 뒤에 고열과 두통이 생겼어요",
          "Headache and high fever after a tick bite, camping or a trip to the tropics",
          "waiting-for-help",
        ),
        needsEr(
          "unbearable",
          "전과 전혀 다른 두통이고 참기 힘들어요",
          "An unbearable headache, unlike any before",
          "waiting-for-help",
        ),
      ]),
      onlyFor(
        ["latePregnancy", "afterBirth"],
        ask("blood-pressure", "오늘 혈압을 재 봤나요?", "Has blood pressure been measured today?", [
          needsEr(
            "high",
            "임신 중이거나 출산 뒤인데 혈압이 140/90 이상이에요",
            "140/90 or more, in pregnancy or after birth",
            "pregnancy-warning",
          ),
          needsDoctor(
            "not-measured",
            "임신 중이거나 출산 뒤인데 혈압을 아직 못 쟀어요",
            "Blood pressure not yet measured, in pregnancy or after birth",
          ),
          answer("normal", "140/90보다 낮아요", "Under 140/90"),
        ]),
      ),
      anyOf("pattern", "두통이 이런 양상인가요?", "Does the headache follow any of these patterns?", [
        needsDoctor(
          "pressure-signs",
          "아파서 잠을 깨거나, 기침하거나 누우면 심해지거나, 아침마다 토해요",
          "The headache breaks sleep, worsens with coughing or lying down, or brings morning vomiting",
        ),
        needsDoctor(
          "higher-risk",
          "50세가 넘어 처음 생겼거나, 암이나 면역 저하가 있거나, 피를 묽게 하는 약을 먹어요",
          "A new headache after age 50, or with cancer, weak immunity or a blood thinner",
        ),
        needsDoctor(
          "lasting",
          "두통이 3일 넘게 계속되거나, 몇 주째 되풀이되거나, 점점 잦아져요",
          "The headache has lasted over 3 days, has kept coming back for weeks, or comes more and more often",
        ),
        needsDoctor(
          "fever",
          "두통과 함께 38.5 °C 이상 열이 나요",
          "Headache with a fever of 38.5 °C (101.3 °F) or more",
          "fever",
        ),
        needsDoctor(
          "one-eye",
          "한쪽 눈 주위가 몹시 아프고 눈물이 나는 두통이 되풀이돼요",
          "Repeated attacks of intense pain around one watering eye",
        ),
        needsDoctor(
          "first-aura",
          "두통 전에 번쩍이는 빛이나 지그재그 선이 처음으로 보였어요",
          "Flashing lights or zigzags before a headache, for the first time",
        ),
        needsDoctor(
          "no-relief",
          "서서히 시작됐지만 지금까지 중 가장 심하거나, 진통제를 먹어도 일상생활이 어려워요",
          "The headache built up slowly but is the worst so far, or stops daily life even with a painkiller",
        ),
      ]),
      ask("relief", "쉬고 물을 마시면 두통이 어떤가요?", "How is the headache after rest and water?", [
        weighs(10, "needs-relief", "쉬어도 아파서 진통제가 필요해요", "It still hurts enough to need a painkiller"),
        weighs(5, "lingers", "조금 남아 있지만 견딜 만해요", "It lingers but is bearable"),
        answer("eases", "가볍거나 나아지고 있어요", "It is mild, or easing"),
      ]),
    ],
    erBranch: [
      worseningNow,
      ask("vomiting", "두통이 생긴 뒤 토했나요?", "Any vomiting since the headache began?", [
        redFlag(
          "repeated",
          "심한 두통과 함께 계속 토해요",
          "Repeated vomiting with a bad headache",
          "waiting-for-help",
        ),
        answer("once-or-none", "안 토했거나 한 번 토했어요", "None, or just once"),
      ]),
      fitToTravel,
      bloodThinners,
      where,
    ],
    doctorBranch: [where, medicineTried],
  },
};
