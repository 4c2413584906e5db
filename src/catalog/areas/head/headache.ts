import { answer, anyOf, ask, needsDoctor, needsEr, onlyFor, redFlag, weighs, type SymptomEntry } from "../../authoring";
import { bloodThinners, fitToTravel, medicineTried, worseningNow } from "../../blocks/followUps";
import { preEclampsiaSigns, pregnancy } from "../../blocks/pregnancy";
import * as sign from "../../blocks/signs";
import { who } from "../../blocks/who";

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
      anyOf("danger", "두통과 함께 이런 증상이 있나요?", "With the headache, is there any of these?", [
        sign.hadSeizure,
        sign.strokeSigns,
        sign.thunderclapHeadache,
        sign.newConfusion,
        sign.feverWithStiffNeck,
        sign.nonFadingRash,
      ]),
      who,
      pregnancy,
      preEclampsiaSigns,
      anyOf("urgent", "이런 경우에 해당하나요?", "Does any of these describe it?", [
        sign.suddenSightLoss,
        redFlag(
          "fumes",
          "보일러, 난로, 숯불 근처에서 시작됐거나 같은 방 사람들도 아파요",
          "It began near a boiler, heater or charcoal fire, or others in the room have it too",
          "smoke-or-gas",
        ),
        needsEr(
          "after-blow",
          "머리를 부딪친 뒤 점점 심해져요",
          "It is getting worse after a blow to the head",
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
        ),
        needsEr(
          "unbearable",
          "전과 전혀 다른 두통이고 참기 힘들어요",
          "It is unbearable and unlike any earlier headache",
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
          "It breaks sleep, worsens with coughing or lying down, or brings morning vomiting",
        ),
        needsDoctor(
          "higher-risk",
          "50세가 넘어 처음 생겼거나, 암이나 면역 저하가 있거나, 피를 묽게 하는 약을 먹어요",
          "It is new after age 50, or there is cancer, weak immunity or a blood thinner",
        ),
        needsDoctor(
          "lasting",
          "3일 넘게 계속되거나 점점 잦아져요",
          "It has lasted over 3 days, or comes more and more often",
        ),
        needsDoctor("no-relief", "진통제를 먹어도 일상생활이 어려워요", "It stops daily life even with a painkiller"),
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
