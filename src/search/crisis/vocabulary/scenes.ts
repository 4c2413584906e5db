import { anyOf, together, unless, words, type Pattern, type Wording } from "../engine/patterns";
import type { CrisisGroup } from "../groups";
import { LIMP, SOMEONE } from "./body";
import {
  A_COMPARISON,
  DAYS_AGO,
  FINE_NOW,
  happeningNow,
  NOT_A_PERSON,
  NOW_AND_THEN,
  SLIGHT,
  UNHURT,
} from "./circumstances";

// A witness often names no crisis, only where it happened and how bad the person looks.

const LOOKS_GRAVE = words({
  ko: `괴로워하다, 몸부림, 발버둥, 버둥거리다, 비명, 신음만, 사색, 흙빛, 하얗게 질리다, 눈 풀리다/뒤집히다,
    꼼짝/꿈쩍/미동 안/없다/않다, 정신 못 차리다, 정신 혼미/가물/오락가락, 죽어 가다, 사람 살려, 살려 주세요, 위독, 위급,
    주저앉다, 헐떡, 컥컥, 불러도, 피투성이, 못 알아보다, 헛소리`,
  en: `he/she/and struggling, writhe, thrash, in agony, screaming, went/gone quiet/silent/still/white/grey/gray,
    white as sheet/ghost, he/she/and not moving, barely/hardly moving/awake, he/she/and not get up, he/she dying,
    losing him/her, fading, eyes rolling/glazed, gurgle, gasp, send help, need/send ambulance, come quick, incoherent,
    look terrified, doubled over`,
});

const AN_ORDINARY_MISERY = words({
  ko: `숙취, 귀, 치통, 가렵다, 감기, 입덧, 맵다, 떼 쓰다`,
  en: `hangover, hungover, ear, earache, tooth, teething, itch, ulcer, tantrum, taste, spicy`,
});

const scene = (setting: Wording): Pattern =>
  happeningNow(
    unless(
      together(anyOf(LOOKS_GRAVE, together(LIMP, SOMEONE)), setting),
      FINE_NOW,
      UNHURT,
      NOW_AND_THEN,
      DAYS_AGO,
      SLIGHT,
      A_COMPARISON,
      NOT_A_PERSON,
      AN_ORDINARY_MISERY,
    ),
  );

export const SCENES: { group: CrisisGroup; signs: Pattern }[] = [
  {
    group: "drowning",
    signs: scene({
      ko: `물속, 물에서, 바다, 강물, 강에서, 계곡, 저수지, 호수, 수영장, 욕조, 갯벌`,
      en: `in/from/of pool/lake/river/sea/ocean/pond/canal, in water, underwater, deep end`,
    }),
  },
  {
    group: "electricShock",
    signs: scene({
      ko: `콘센트, 전선, 전깃줄, 고압, 누전, 배전반, 스파크`,
      en: `outlet, wire, wiring, power line, voltage, fuse box, sparks`,
    }),
  },
  {
    group: "choking",
    signs: scene({
      ko: `목 걸리다/잡고, 먹다가/드시다가/잡수시다가, 삼키고/삼키더니/삼켰, 입 넣다`,
      en: `in throat, while/was eating, swallowed, put ... in mouth`,
    }),
  },
  {
    group: "majorInjury",
    signs: scene({
      ko: `트럭, 오토바이, 킥보드, 횡단보도, 기계, 공사장, 사다리, 불길, 폭행, 칼에, 머리 부딪히다/박다/찧다, 멧돼지,
        맹견`,
      en: `truck, motorcycle, motorbike, crosswalk, in road, machine, ladder, flames, attacked, beaten, knife,
        hit head`,
    }),
  },
  {
    group: "poisoning",
    signs: scene({
      ko: `농약, 약병, 약통, 수면제, 가스 냄새, 연기, 버섯, 화학, 폭음, 소주/양주/보드카`,
      en: `pills, drugs, chemical, fumes, mushroom, syringe, shots, vodka`,
    }),
  },
  {
    group: "birth",
    signs: scene({
      ko: `만삭, 막달, 산모, 진통 오다/중, 양수`,
      en: `in labor/labour, contractions, full term, 34~42 weeks pregnant, 8~9/eight/nine months pregnant`,
    }),
  },
  {
    group: "heartAttack",
    signs: scene({
      ko: `가슴/가심/심장 잡다/붙잡다/아프다/치다/누르다/답답/통증, 심장병, 협심증, 스텐트`,
      en: `chest pain/hurt/tight, hold/rub chest, hand on chest, heart condition/patient/disease/problem, stent`,
    }),
  },
];
