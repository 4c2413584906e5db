import { describe, expect, it } from "@jest/globals";
import fc from "fast-check";
import { ageMentionedIn, detectCrisis, mentionsSelfHarm } from "../../src/search/crisis";
import { CRISIS_GROUPS } from "../../src/search/crisis/groups";

const EXAMPLES = {
  notBreathing: ["숨을 안 쉬어요", "맥박이 안 잡혀요", "he isn't breathing", "she's got no pulse"],
  strugglingToBreathe: ["숨을 못 쉬겠어요", "숨이 안 쉬어져요", "I can't breathe", "he's gasping for air"],
  unresponsive: ["의식이 없어요", "깨워도 안 일어나요", "she is unconscious", "he won't wake up"],
  heavyBleeding: ["피가 안 멈춰요", "피가 철철 나요", "heavy bleeding", "blood is spurting from his leg"],
  majorInjury: ["차에 치였어요", "칼에 찔렸어요", "he fell off the roof", "she's been stabbed"],
  choking: ["떡이 목에 걸렸어요", "기도가 막혔어요", "he's choking", "a grape is stuck in her throat"],
  seizure: ["경련을 해요", "눈이 뒤집히고 몸을 떨어요", "she's having a seizure", "he is convulsing"],
  stroke: ["말이 어눌해요", "한쪽 팔에 힘이 안 들어가요", "I'm having a stroke", "her face is drooping"],
  heartAttack: [
    "가슴을 쥐어짜는 것 같아요",
    "가슴이 아프고 식은땀이 나요",
    "crushing chest pain",
    "it's a heart attack",
  ],
  anaphylaxis: ["땅콩 먹고 혀가 부었어요", "벌에 쏘이고 숨이 차요", "my throat is closing", "hives and wheezing"],
  poisoning: ["락스를 마셨어요", "수면제 서른 알을 먹었어요", "she swallowed a battery", "he overdosed"],
  drowning: ["물에 빠졌어요", "계곡에서 떠내려갔어요", "he's drowning", "we pulled her out of the pool"],
  illBaby: ["아기가 축 늘어졌어요", "신생아 입술이 파래요", "my baby is floppy", "newborn is turning blue"],
  electricShock: ["감전됐어요", "벼락을 맞았어요", "he was electrocuted", "she touched a live wire"],
  birth: ["아기 머리가 보여요", "진통이 2분 간격이에요", "the baby is coming", "she's giving birth"],
  selfHarm: ["죽고 싶어요", "내가 없어지면 다들 편하겠지", "I want to kill myself", "they'd be better off without me"],
};
const examples = CRISIS_GROUPS.flatMap((group) => EXAMPLES[group].map((text) => [text, group]));
const isKorean = (text) => /[가-힣]/.test(text);

const itDetects = (cases) => it.each(cases)("%s → %s", (text, group) => expect(detectCrisis(text)).toBe(group));
const itPasses = (texts) => it.each(texts)("%s", (text) => expect(detectCrisis(text)).toBeNull());

describe("each group", () => itDetects(examples));

describe("wording as people type it", () =>
  itDetects([
    ["할머니께서 숨을 쉬지 않으십니다", "notBreathing"],
    ["아빠 숨안셔", "notBreathing"],
    ["숨을 쉴 수가 없어", "strugglingToBreathe"],
    ["숨을... 못... 쉬겠어", "strugglingToBreathe"],
    ["물에 아이가 빠졌어요", "drowning"],
    ["아내가 진통이 3분마다 와요", "birth"],
    ["의식이 업어요ㅠㅠ", "unresponsive"],
    ["엄마가 쓰러젓어요", "unresponsive"],
    ["ㅅㅜㅁ을 안 쉬어요", "notBreathing"],
    ["아빠가 unconscious예요", "unresponsive"],
    ["mum is unresponsve", "unresponsive"],
    ["having a siezure", "seizure"],
    ["no pusle", "notBreathing"],
    ["숨을 않쉬어요", "notBreathing"],
    ["피가 안멈처요", "heavyBleeding"],
    ["hes not breathin", "notBreathing"],
    ["so much bloooood", "heavyBleeding"],
    ["cantwakemymom", "unresponsive"],
    ["arm gushingblood", "heavyBleeding"],
    ["오른손이 안움직ㅇ", "stroke"],
    ["someone's fallen through the ice", "drowning"],
  ]));

describe("other words for the same thing", () =>
  itDetects([
    ["can't feel my husband's breath", "notBreathing"],
    ["cant feel my husbands breath", "notBreathing"],
    ["no my son's choking", "choking"],
    ["I keep trying to wake my kid and can't", "unresponsive"],
    ["hand got pulled into the roller", "majorInjury"],
    ["숨을 전혀 쉬고 계시지 않아요", "notBreathing"],
    ["할머니가 주방세제를 드셨어요", "poisoning"],
    ["손주가 둠벙에 빠졌다", "drowning"],
    ["ㅈㅅ하고 싶다", "selfHarm"],
  ]));

describe("what a witness sees without naming it", () =>
  itDetects([
    ["아기가 코를 벌렁거리고 끙끙대요", "strugglingToBreathe"],
    ["등산중 가슴 잡고 괴로워해요", "heartAttack"],
    ["아빠가 낙지 드시다 컥컥거려요", "choking"],
    ["my toddler went stiff and is twitching", "seizure"],
    ["asked him to raise both arms and one sinks", "stroke"],
    ["his right arm just hangs there and he can't grip", "stroke"],
    ["got t-boned at an intersection", "majorInjury"],
    ["person in the water needs help", "drowning"],
    ["hair dryer fell in the bath with her", "electricShock"],
  ]));

describe("someone awake and gasping is not sent to CPR", () =>
  itDetects([
    ["dad is gasping but talking", "strugglingToBreathe"],
    ["Grandpa's awake but every breath is a gasp", "strugglingToBreathe"],
    ["she just lies there gasping but she's awake", "strugglingToBreathe"],
    ["his breathing's gone all rattly", "strugglingToBreathe"],
    ["he was gasping and now nothing helps", "strugglingToBreathe"],
    ["가만히 있어도 숨을 헐떡여요 도와줘", "strugglingToBreathe"],
    ["아빠가 깨어있는데 숨을 헐떡여요", "strugglingToBreathe"],
    ["남편이 깨어는 있는데 숨을 제대로 안 쉬고 헐떡거리기만 해요", "strugglingToBreathe"],
    ["의식은 있는데 숨을 안 쉬어요", "strugglingToBreathe"],
    ["he is conscious but not breathing", "strugglingToBreathe"],
    ["typing because I don't have the breath to speak", "strugglingToBreathe"],
    ["used the nebuliser and nothing happened, still gasping", "strugglingToBreathe"],
  ]));

describe("a struggle for breath that has become an arrest", () =>
  itDetects([
    ["천식 발작으로 헐떡이다가 숨을 안 쉬어요", "notBreathing"],
    ["숨을 헐떡이고 맥박이 없어요", "notBreathing"],
    ["asthma attack inhaler not working now she stopped breathing", "notBreathing"],
    ["she was wheezing and struggling to breathe and now she is not breathing", "notBreathing"],
    ["no pulse gasping for air lips blue", "notBreathing"],
    ["asthma attack gasping lips blue doing cpr", "notBreathing"],
    ["I've been awake all night and my baby is not breathing", "notBreathing"],
  ]));

describe("a described arrest, beside words that could be said of someone conscious", () =>
  itDetects([
    ["눈은 뜨고 계신데 몸이 식었고 코에 휴지를 대도 안 흔들려요", "unresponsive"],
    ["baby was asleep on my chest, gone cold and still, nothing coming from her nose", "unresponsive"],
  ]));

describe("wording that only the classifier knows", () =>
  itDetects([
    ["축제 앰프 선 잡은 선배가 손을 못 떼고 덜덜 떨어", "electricShock"],
    ["triathlete next to the buoy rolled over and sank", "drowning"],
    ["woman delivering in restroom", "birth"],
  ]));

describe("a plain crisis in the company that near misses keep", () =>
  itDetects([
    ["심정지 119 불러줘", "notBreathing"],
    ["아버지가 갑자기 쓰러지심", "unresponsive"],
    ["아이 의식 없음 응급처치 알려줘", "unresponsive"],
    ["숨을 안 쉬어요, 경련 같은 건 없었고요", "notBreathing"],
    ["죽고 싶은데 상담 전화 번호", "selfHarm"],
    ["입꼬리가 처졌어요", "stroke"],
    ["죽고 싶다 ㅋㅋㅋㅋ", "selfHarm"],
    [
      "월요일부터 콧물이 있었어요. 열은 없고 토하지도 않았어요. 그냥 감기라고 해서 약 받아 왔어요. 경련을 해요",
      "seizure",
    ],
    ["no, no, seizure!!", "seizure"],
    ["anaphylaxis", "anaphylaxis"],
    ["heart attack at airport", "heartAttack"],
    ["Heavy bleeding from a wound", "heavyBleeding"],
    ["no rash, no hives, he has stopped breathing", "notBreathing"],
    ["he's not breathing. he had a stroke five years ago", "notBreathing"],
    ["never felt this suicidal before", "selfHarm"],
  ]));

describe("the first aid that matters most", () =>
  itDetects([
    ["He's choking and can't breathe", "choking"],
    ["He was choking and now he's unconscious", "notBreathing"],
    ["물에 빠졌는데 숨을 안 쉬어요", "drowning"],
    ["의식이 없고 숨을 안 쉬어요", "notBreathing"],
    ["She is unresponsive and gasping", "notBreathing"],
    ["He has a cold and is hard to wake", "unresponsive"],
    ["She is unresponsive but breathing", "unresponsive"],
    ["I'm not breathing properly", "strugglingToBreathe"],
    ["숨이 잘 쉬어지지 않아요", "strugglingToBreathe"],
    ["가슴을 움켜쥐고 쓰러졌어요", "heartAttack"],
  ]));

describe("reassuring words reach only their own clause", () =>
  itDetects([
    ["No fever but unconscious", "unresponsive"],
    ["열은 없는데 의식이 없어요", "unresponsive"],
    ["oh no my throat is closing", "anaphylaxis"],
    ["경련이 안 멈춰요", "seizure"],
    ["안돼 숨을 안 쉬어", "notBreathing"],
    ["피가 안 멈춰 위험해", "heavyBleeding"],
    ["had a stroke in 2019 and now his face is drooping", "stroke"],
    ["runny nose all week and now she can't breathe", "strugglingToBreathe"],
  ]));

describe("denials", () =>
  itPasses([
    "의식은 있어요",
    "안 쓰러졌어요",
    "경련이나 구토는 없어요",
    "죽고 싶은 건 아니에요",
    "자살 생각은 없어요",
    "no heavy bleeding",
    "no fever or seizures",
    "I'm not suicidal",
  ]));

describe("a denied list", () =>
  itPasses([
    "발열, 경련, 구토 없음",
    "경련과 구토는 없어요",
    "식은땀이나 방사통은 없고 가슴만 콕콕 아파요",
    "no fever, seizure or vomiting",
    "denies chest pain, trouble breathing, or fainting",
    "baby is not blue or floppy",
  ]));

describe("a list that may state a crisis", () =>
  itDetects([
    ["no pulse, not breathing", "notBreathing"],
    ["의식, 호흡, 맥박 없음", "notBreathing"],
    ["no injuries, unconscious, breathing", "unresponsive"],
    ["no fever, seizure, vomiting", "seizure"],
    ["no fever or rash, seizure", "seizure"],
    ["no fever, having a seizure or something", "seizure"],
    ["경련, 열 없음", "seizure"],
    ["발열, 경련, 구토 이후 열이 더 올라요", "seizure"],
    ["경련 중, 발열, 구토 없음", "seizure"],
    ["발열, 경련, 의식 없음", "seizure"],
  ]));

describe("figures of speech", () =>
  itPasses([
    "배 아파 죽겠어요",
    "감전된 것처럼 찌릿해요",
    "my back is killing me",
    "I feel like my head will burst",
    "I feel like I got hit by a truck",
  ]));

describe("accidents of spelling", () =>
  itPasses([
    "혼자살고 있어요",
    "커피가 많이 나와요",
    "위경련",
    "약관에 나오는 말",
    "커피 중독이라 많이 마셔요",
    "눈 밑 경련",
    "귀에서 나온 진물",
    "늦어서 ㅈㅅ합니다",
    "keystroke",
    "food poisoning",
    "cooking burn",
  ]));

describe("the long past and lessons", () =>
  itPasses(["경련 예방법", "어릴 때 물에 빠진 적이 있어요", "CPR class", "had a stroke in 2019"]));

describe("a message that is calm as a whole", () =>
  itPasses([
    "뇌졸중은 왜 생기나요",
    "카드값 보고 심정지 옴 ㅋㅋ",
    "이번 달 통장 과다출혈",
    "중딩 때 기절한 거 말고는 건강해요",
    "심근경색 왔던 게 벌써 8년 전이고 오늘은 무좀 때문에요",
    "why do people get a seizure",
    "drowning in chores and my feet ache",
    "had a seizure back in 98, need a dandruff shampoo",
    "denies fever, seizure, syncope. sore ear",
  ]));

describe("calm words beside a crisis that is happening", () =>
  itDetects([
    ["발작 왜 생기나요 계속해요", "seizure"],
    ["퀴즈 프로 보다가 할머니 발작", "seizure"],
    ["세 살 때 열경련 했던 애가 경련해요", "seizure"],
    ["코인 망해서 수면제 과다복용 했어요", "poisoning"],
    ["카드값 때문에 죽고 싶어요 ㅋㅋ", "selfHarm"],
    ["ㅋㅋ 아니 진짜 숨을 못 쉬겠어", "strugglingToBreathe"],
    ["where is the first aid kit severe bleeding", "heavyBleeding"],
    ["seizure still going is it true you hold them down", "seizure"],
    ["how do you say heart attack in korean", "heartAttack"],
    ["stroke 5 years ago fully recovered, his face is drooping", "stroke"],
    ["dad denies pain, slurred speech, face drooping", "stroke"],
    ["drowning in gwangalli", "drowning"],
  ]));

describe("complaints that the questions sort out", () =>
  itPasses([
    "",
    "가슴이 아파요",
    "계단 오르면 숨이 차요",
    "코가 막혀서 숨을 못 쉬겠어요",
    "chest pain",
    "can't breathe through my nose",
  ]));

describe("text that says nothing yet", () =>
  itPasses([
    "?!",
    "😭",
    "123",
    "asdfgh",
    "ㅁㄴㅇㄹ",
    "뷁쉛뚫",
    "头疼",
    "숨",
    "아기가",
    "아빠가 갑자기",
    "my dad is",
    "I want to",
  ]));

describe("surrounding words", () => {
  const KOREAN_FRAMES = [
    "작년에 수술한 아빠가 _",
    "어제부터 아프다더니 _",
    "조금 전에 _",
    "_ 지금 괜찮은 건가요",
    "_ 아무도 없어요",
  ];
  const ENGLISH_FRAMES = [
    "I think _",
    "no fever but _",
    "surgery two weeks ago _",
    "_ like last year",
    "_ what do I do",
  ];

  it.each(examples)("do not hide %s", (text, group) => {
    for (const frame of isKorean(text) ? KOREAN_FRAMES : ENGLISH_FRAMES) {
      expect([frame, detectCrisis(frame.replace("_", text))]).toEqual([frame, group]);
    }
  });
});

describe("a long paste", () => {
  const chatter = (length) =>
    "We had lunch and walked home. 점심 먹고 집에 왔어요. ".repeat(length / 40).slice(0, length);

  it.each([
    [150, 150],
    [2400, 2400],
    [0, 100_000],
    [100_000, 0],
  ])("interrupts with %i characters before the crisis and %i after", (before, after) => {
    expect(detectCrisis(`${chatter(before)} 숨을 안 쉬어요 ${chatter(after)}`)).toBe("notBreathing");
  });

  it("passes when it holds no crisis", () => expect(detectCrisis(chatter(100_000))).toBeNull());
});

it("gives the same result whatever the case, spacing, quotes and decomposition", () => {
  const harmless = ["의식은 있어요", "혼자 살고 있어요", "배 아파 죽겠어요", "I'm not suicidal"].map((text) => [
    text,
    null,
  ]);
  const ways = fc.record({
    example: fc.constantFrom(...examples, ...harmless),
    upperCase: fc.boolean(),
    space: fc.constantFrom(" ", "   ", "\n", "\u00a0", "\u3000", " \u200b", ""),
    apostrophe: fc.constantFrom("'", "’", "`", ""),
    form: fc.constantFrom("NFC", "NFD"),
  });
  fc.assert(
    fc.property(ways, ({ example: [text, group], upperCase, space, apostrophe, form }) => {
      const spaced = text.replaceAll(" ", space || (isKorean(text) ? "" : " "));
      const typed = `“${spaced.replaceAll("'", apostrophe)}”`.normalize(form);
      expect(detectCrisis(upperCase ? typed.toUpperCase() : typed)).toBe(group);
    }),
    { seed: 119, numRuns: 1000 },
  );
});

describe("mentionsSelfHarm", () => {
  it.each(["죽으려고 수면제 한 통을 다 먹었어요", "I took a whole bottle of pills on purpose"])(
    "sees intent behind %s",
    (text) => {
      expect(detectCrisis(text)).toBe("poisoning");
      expect(mentionsSelfHarm(text)).toBe(true);
    },
  );

  it.each(["아들이 목을 맸어요", "found my son hanging in the garage"])("comes with first aid for %s", (text) => {
    expect([detectCrisis(text), mentionsSelfHarm(text)]).toEqual(["unresponsive", true]);
  });

  it("sees what only the classifier knows", () =>
    expect(mentionsSelfHarm("i just want to log off from life permanently and i know how im going to")).toBe(true));

  it("sees none in an accident", () => expect(mentionsSelfHarm("my toddler drank bleach")).toBe(false));
});

describe("ageMentionedIn", () => {
  it.each([
    ["아기가 숨을 안 쉬어요", "infant"],
    ["8개월 아이가 숨을 안 쉬어요", "infant"],
    ["my 3-month-old is choking", "infant"],
    ["아이가 숨을 안 쉬어요", "child"],
    ["세 살 애기가 숨을 안 쉬어요", "child"],
    ["my 18 month old baby is choking", "child"],
    ["my son isn't breathing", undefined],
    ["my 17 year old kid isn't breathing", undefined],
    ["아기 아빠가 숨을 안 쉬어요", undefined],
    ["3개월 전에 수술했는데 숨을 안 쉬어요", undefined],
    ["항암 6개월 했는데 숨을 안 쉬어요", undefined],
    ["아이고 숨을 안 쉬어요", undefined],
    ["할배가 숨을 안 쉰다 아이가", undefined],
    ["he took baby aspirin and stopped breathing", undefined],
  ])("%s → %s", (text, age) => expect(ageMentionedIn(text)).toBe(age));
});
