import { anyOf, except, near, phrase, together, twoOf, unless, words } from "../../engine/patterns";
import { VOMITING } from "../body";
import { happeningNow, NOW_AND_THEN, SUDDENLY } from "../circumstances";

const STROKE = except(
  {
    ko: `뇌졸중, 뇌경색, 뇌출혈, 중풍, 풍 오다/맞다, 뇌혈관 터지다, 반신 마비/불수, 편마비, 반신 못 쓰다`,
    en: `stroke, brain bleed/hemorrhage, aneurysm burst/ruptured, fail fast test, fast test positive, fast positive,
      having tia, ministroke, bleed on/in brain`,
  },
  {
    ko: `뇌졸중/뇌경색/뇌출혈/중풍 환자/약/수술/치료/진단/후/입원/오래, 뇌졸중/뇌경색/뇌출혈 ... 차이`,
    en: `stroking, stroked, strokes, stroke of,
      heat/sun/back/breast/swim/swimming/golf/brush/key/butterfly/tennis/freestyle/two stroke,
      stroke cat/dog/hair/patient/unit, after/post stroke, will/would have stroke`,
  },
);

const FACE_DROOPS = anyOf(
  phrase(
    { ko: `입, 입꼬리, 입술, 얼굴, 안면, 입/얼굴/입꼬리 한쪽/반쪽/왼쪽/오른쪽/옆/반` },
    {
      ko: `돌아가다, 삐딱, 삐뚤다, 비뚤다, 삐뚜러지다, 비뚜러지다, 틀어지다, 일그러지다, 찌그러지다, 마비, 내려앉다,
        처졌, 안 올라가다/움직이다`,
    },
  ),
  near(
    { ko: `입, 입꼬리, 얼굴` },
    { ko: `한쪽, 반쪽, 왼쪽, 오른쪽, 갑자기` },
    { ko: `처지다, 쳐지다, 내려가다, 흘러내리다, 쏠리다, 무너지다` },
  ),
  near(
    { en: `face, facial, mouth, smile, lip, cheek` },
    {
      en: `droop, droopy, slanted, skewed, sagging, lopsided, crooked, uneven, twisted, paralyzed, paralysed, paralysis,
        fallen, wonky, melting, slack, to one side, asymmetric, asymmetrical,
        wrong/weird/funny/off/down/hang/pull/lower on one side, melted`,
    },
  ),
  { en: `face/mouth/smile/lip/cheek dropped/dropping, face/mouth slipped/slid/slumped/collapsed` },
  near(
    { en: `side/half/corner of ... face/mouth, half face` },
    { en: `sag, drop, not/cannot move/work, frozen, down, hang, fall, weird, funny, wrong, different, off` },
  ),
);

const SPEECH_FAILS = words({
  ko: `말/발음/말투/말씀 어눌/어둔/꼬이다/뭉개지다/새다/부정확/둔하다, 발음 이상하다, 발음 안 되다,
    혀 꼬이다/굳다/꼬부라지다, 어눌하다, 실어증, 구음 장애, 말/말씀 이상하게 하다, 취한 사람/것 처럼/같이 말,
    말 ... 어눌, 말 버벅/웅얼/얼버무리다, 어버버, 알아들을 수 없다 말/소리, 못 알아듣다 말/소리만, 외계어,
    단어/낱말 못 말하다, 무슨 말 하는지/인지 못 알아듣다, 말/말투/발음 ... 취한 사람/것/거/듯,
    말/발음/말투 ... 뭉개지다/꼬이다/둔해지다, 느리다 뭉개지다, 말/발음 엉키다, 말 하려는데/하려고/하려해도 ... 소리만`,
  en: `slur, slurry, garbled, gibberish, aphasia, speech/words jumbled/mixed/weird/strange/funny/unclear/scrambled,
    words come out wrong, words not come out, cannot get word out, cannot form word/sentence,
    cannot/not speak/talk properly/clearly/right/normally/straight,
    talking/speaking funny/weird/nonsense/strange/strangely, words/speech make no sense, words/speech not make sense,
    sound drunk, talk like ... drunk, wrong words, mix up words, word salad, words/speech ... jumbled/scrambled/muddled,
    jumbled words/speech, talk as if drunk, cannot understand ... he/she say, unintelligible, speech incomprehensible,
    speech thick/mushy, thick speech, words/speech ... mushy/sloppy/muddy/garbled, words slow/thick,
    words/speech tangled/confused/broken, talk/speak but ... nonsense, words not come, speech gone,
    lost power of speech, talking rubbish/gobbledygook/garbage, talking double dutch,
    cannot string ... sentence/words together, try to speak but ... noises/sounds/nonsense/grunts, mouth moving but no,
    words all wrong, words/speech all over place, words back to front`,
});

const ONE_SIDE = words({
  ko: `한쪽, 한 쪽, 반쪽, 왼쪽, 오른쪽, 좌측, 우측, 왼편, 오른편, 편측, 왼팔, 오른팔, 왼손, 오른손, 왼다리, 오른다리,
    절반`,
  en: `one/left/right side/arm/leg/hand/sided, half of body/face, half body/face`,
});

const POWERLESS = words({
  ko: `마비, 힘 없다/빠지다/풀리다, 힘 안 들어가다, 힘 못 주다/쓰다, 안/못 움직이다, 못 쓰다/들다, 안 들리다 팔,
    팔 안 올라가다/들리다, 감각 없다, 말 안 듣다, 축 처지다/늘어지다, 끌다, 끌리다, 내 것/거/살 같지 않다,
    남의 살/팔/다리, 힘 ... 빠지다, 안 올라가다, 툭 떨어지다, 못 쥐다, 남 살/것 같다, 내 것/살/몸 같지 않다`,
  en: `weak, weakness, paralyzed, paralysed, paralysis, cannot move/lift/raise/feel/use, not move/work/lift, limp, dead,
    no strength/feeling/power, lose strength/use, lost feeling, drag, useless, cannot hold/grip, no move, hanging,
    floppy, drift, dropping, hangs there/limp/loose/down/useless, just hangs, dangles, no grip,
    stop working, not obey/listen/cooperate/respond, strength/power/feeling gone`,
});

const NUMB = words({ ko: `저리다, 감각 이상/둔하다, 먹먹, 무감각`, en: `numb, numbness` });

const HALF_THE_BODY = words({
  ko: `한쪽/왼쪽/오른쪽/좌측/우측 팔다리/몸/반신/수족/손발, 한쪽/왼쪽/오른쪽 팔/얼굴 다리/팔,
    몸 한쪽/반쪽/왼쪽/오른쪽/절반/반`,
  en: `side/half of body, half body, one/left/right side, one sided, left/right arm and leg, face and arm,
    face and hand/leg, arm/hand and face, arm and leg on left/right/one/same`,
});

const EXPLAINS_FACE_OR_SPEECH = words({
  ko: `치과, 마취, 교정, 보톡스, 사랑니, 취해서/취하면, 술 마시면/먹으면, 긴장, 발표, 면접, 원래, 어릴, 나이 들다,
    혓바늘, 구내염, 입병, 틀니, 혀 깨물다/데다`,
  en: `dentist, dental, novocaine, anesthetic, anaesthetic, botox, braces, crooked teeth, tipsy, beer,
    when drunk/nervous/tired, always, with age, ulcer, canker, denture, bit tongue`,
});

const EXPLAINS_A_LIMB = words({
  ko: `오십견, 디스크, 깁스, 삐다, 삐끗, 다치다, 헬스, 베고, 어깨, 무릎, 손목, 발목, 손가락, 엄지, 발가락, 팔꿈치, 주사,
    마취, 허리`,
  en: `slept on, workout, gym, sprain, injure, shoulder, knee, wrist, ankle, finger, toe, elbow, sciatica, pinched,
    vaccine, cast`,
});

const EXPLAINED = anyOf(EXPLAINS_FACE_OR_SPEECH, EXPLAINS_A_LIMB);

const LOST_ABILITY = words({
  ko: `말 못 하다/알아듣다, 말 안 나오다, 횡설수설, 엉뚱한 말/소리, 말 이상하다, 사람/가족 못 알아보다,
    눈/앞/시야 안 보이다, 둘/두개 보이다, 중심/균형 못 잡다, 한쪽 기울다/쏠리다, 마비, 두 개 보이다, 말 더듬다, 말귀 못,
    글 못 읽다, 복시, 시야 반/절반, 똑바로 못 걷다/서다, 말 안 되다, 말문 막히다, 한쪽/왼쪽/오른쪽 눈 깜깜/캄캄`,
  en: `cannot speak/talk/understand/see, cannot find word, not make sense, not recognize/recognise, confused,
    lose vision/sight/balance, blind, see double, cannot move/lift/raise arm, paralysis, paralyzed, paralysed,
    not understand/speak/talk, double vision, cannot read/write/smile, lose speech, cannot walk straight, lose use of,
    cannot stand or speak/walk, sight/vision gone in`,
});

const THUNDERCLAP = anyOf(
  together({ ko: `뒤통수/머리/뒷골 망치/몽둥이/도끼 맞다/얻어맞다/치다` }, SUDDENLY, VOMITING),
  {
    ko: `벼락 두통`,
    en: `thunderclap, worst headache of life, worst headache i ever, worst headache ever, worst head pain ever/of`,
  },
  together({ en: `worst pain ever/imaginable, worst pain of life, worst pain i ever` }, { en: `head, headache` }),
  together(
    { ko: `두통, 머리/뒷골/뒤통수 아프다/터지다/깨지다`, en: `headache, head pain/hurt, in head` },
    {
      ko: `망치 맞다/얻어맞다, 난생/생전/평생/살면서/태어나서 처음/제일/가장, 이런 두통/통증 처음, 벼락, 최악`,
      en: `worst, like hit, explosive`,
    },
    anyOf(SUDDENLY, { ko: `펑, 퍽`, en: `popped, snapped, in seconds` }),
  ),
);

const WEAK_ON_ONE_SIDE = near(ONE_SIDE, POWERLESS);

const CLUES = twoOf(
  {
    ko: `말/말씀/말투 이상하다/느리다/더듬다, 무슨 말 ... 모르다, 말 못 하다/알아듣다, 말 안 나오다, 횡설수설,
      엉뚱한 말/소리`,
    en: `cannot speak/talk/understand, not make sense, make no sense, mumble, babble, speech slow/off/thick,
      trouble/difficulty speaking/talking, struggle to speak/talk, cannot find word`,
  },
  anyOf(near({ ko: `팔, 손, 다리, 팔다리`, en: `arm, hand, leg` }, POWERLESS), near(ONE_SIDE, NUMB), {
    ko: `숟가락/수저/젓가락/컵/물건 ... 떨어뜨리다/떨어트리다/놓치다, 숟가락/수저/젓가락/컵 못 쥐다/잡다/들다`,
    en: `drop cup/fork/spoon/coffee/glass/things, cannot hold/grip cup/fork/spoon`,
  }),
  {
    ko: `얼굴/입/표정 이상하다/비대칭/처지다, 침/물 ... 한쪽/옆으로 흐르다/새다/흘리다,
      한쪽 ... 침/물 흐르다/새다/흘리다`,
    en: `face/smile/mouth weird/funny/odd/wrong/strange/numb/sag, cannot smile, drool ... side`,
  },
  {
    ko: `한쪽/옆/왼쪽/오른쪽 기울다/쏠리다/쓰러지다/넘어지다, 비틀거리다, 똑바로 못 걷다`,
    en: `lean/veer/fall to side/one/left/right, cannot walk straight, stagger, stumble`,
  },
  { ko: `둘/두개/겹쳐 보이다, 시야 반/절반`, en: `see double, double vision, half of vision` },
  together({ ko: `머리 터지다/깨지다`, en: `head explode/burst` }, VOMITING),
);

export const stroke = happeningNow(
  together({ en: `fast test/check` }, { en: `fail, positive` }),
  unless(STROKE, { ko: `궁금, 예방, 가족력, 영양제, 보험`, en: `prevent, family history, run in family, supplement` }),
  unless(anyOf(FACE_DROOPS, SPEECH_FAILS), EXPLAINS_FACE_OR_SPEECH, NOW_AND_THEN, {
    en: `so/too wheezy/breathless/puffed`,
  }),
  unless(anyOf(WEAK_ON_ONE_SIDE, near(HALF_THE_BODY, anyOf(POWERLESS, NUMB))), EXPLAINS_A_LIMB, NOW_AND_THEN),
  together(
    anyOf(SPEECH_FAILS, LOST_ABILITY),
    anyOf(near(ONE_SIDE, NUMB), { ko: `침 흘리다, 숟가락/젓가락/컵 떨어뜨리다/놓치다` }),
    SUDDENLY,
  ),
  together(SPEECH_FAILS, anyOf(FACE_DROOPS, POWERLESS)),
  unless(near(SUDDENLY, LOST_ABILITY), EXPLAINED, NOW_AND_THEN, {
    ko: `목 쉬다/아프다, 감기, 일어날, 일어나면`,
    en: `hoarse, sore throat, laryngitis, glasses, voice`,
  }),
  together({ ko: `얼굴/입/표정 비대칭/짝짝이` }, SUDDENLY),
  together(
    { ko: `한쪽 ... 내려가다/떨어지다/처지다`, en: `one sink/drop/fall/drift, one arm sink/drop/fall/drift` },
    { ko: `양팔/팔 들다/올리다`, en: `raise/lift/hold arms` },
  ),
  { ko: `시야 반/절반/반쪽/한쪽 깜깜/캄캄/가리다/사라지다`, en: `half/side ... vision black/gone/missing/dark` },
  unless({ en: `he woke up and cannot speak/understand/see/stand` }, EXPLAINED, {
    en: `hoarse, throat, laryngitis, voice, back`,
  }),
  THUNDERCLAP,
  unless(CLUES, EXPLAINED, NOW_AND_THEN),
  together(
    {
      ko: `한쪽만/반만 올라가다/움직이다/웃다, 한쪽 입꼬리만/입만/얼굴만 올라가다/움직이다/웃다`,
      en: `only one/half ... move/up/lift/smile, smile ... one side`,
    },
    { ko: `웃다, 입, 입꼬리`, en: `smile, mouth` },
  ),
);
