import { anyOf, except, near, together, twoOf, unless, words, type Pattern } from "../engine/patterns";
import type { CrisisGroup } from "../groups";
import {
  BREATHLESS,
  DOWN,
  DROWSY,
  IN_SHOCK,
  LIMP,
  PREGNANT,
  SOMEONE,
  SWALLOWED,
  SWEATING,
  SWOLLEN,
  VOMITING,
  WRONG_COLOUR,
} from "./body";
import {
  DAYS_AGO,
  FINE_NOW,
  happeningNow,
  NOT_A_PERSON,
  NOW_AND_THEN,
  SLIGHT,
  SUDDENLY,
  UNHURT,
} from "./circumstances";

// English callers tell a crisis in too many idioms to list, so these ask only what it is about and that it is bad.

const SOMEONE_ELSE = anyOf(SOMEONE, { en: `him, her, his` });

const IN_A_BAD_WAY = anyOf(IN_SHOCK, LIMP, WRONG_COLOUR, {
  en: `in bad way, he grey/gray/white/blue, gone/went grey/gray/blue/purple, cannot stand up, he/and cannot stand/move,
    he/and not moving/responding/answering, barely conscious/awake/moving, barely with us/it, going downhill,
    eyes rolling, out of it, not with it, delirious, incoherent`,
});

const AN_ALARMING_NOISE = words({
  en: `horrible/awful/terrible/strange/weird/funny/odd/scary/harsh/squeaking/squeaky/whistling/rasping/gurgling/grunting/crowing/honking/bubbling noise/sound`,
});

const A_MEAL = words({
  en: `restaurant, at/from table, dinner table, high chair, highchair, eating, mouthful, chewing, swallowed, took bite,
    his/her dinner/lunch/breakfast/food/toast/snack`,
});

const AN_ALLERGEN = words({
  en: `allergic, allergy, reaction, peanut, nut, cashew, walnut, shellfish, shrimp, prawn, sesame, stung, penicillin`,
});

const SOMETHING_TOXIC = anyOf(
  near(SWALLOWED, {
    en: `berries/leaves/seeds/plant/mushroom off/from/in bush/tree/hedge/garden/yard/park/woods,
      something under/from/in sink/garage/shed/cupboard/cabinet, houseplant`,
  }),
  {
    en: `took something at, took/did/used drugs, took ... pills/acid/speed, spiked drink, drink spiked,
      been/got spiked/roofied/drugged, snorted, shot/shooting up heroin/meth/something, bad batch/pill, laced, mandy,
      ket, spice joint, smoked spice/crack/something, been drinking all, too much to drink, downed bottle`,
  },
);

const GREAT_FORCE = except(
  {
    en: `lorry, truck, motorbike, motorcycle, dirt/quad bike, snowmobile, jet ski, tractor, forklift, digger,
      scaffolding, ladder, horse, motorway, freeway, highway, interstate, down stairs/steps/escalator, flight of stairs,
      beaten up, jumped by, assaulted, stamped/stomped on, kicked in head, blast, exploded, explosion`,
  },
  { en: `charley/charlie horse, up/climb flight of stairs, walk/go/come down stairs/steps, truck/lorry door` },
);

const SIGNS: [CrisisGroup, Pattern][] = [
  [
    "electricShock",
    together(
      {
        en: `electric, electrical, electrics, electricity, mains, live wire/cable, breaker, fuse board/box, fuseboard,
          socket, outlet, wiring, on panel`,
      },
      anyOf(IN_A_BAD_WAY, {
        en: `he/i fried/zapped/belted/blasted, arc flash, flash and bang, big bang, flung, knocked him`,
      }),
    ),
  ],
  [
    "drowning",
    together(
      {
        en: `got/get/pull/drag/haul/lift/fish him out of/from sea/ocean/lake/river/pool/pond/canal/water/surf,
          got/pull/drag him out sea/lake/river/pool/pond/canal/water, rescued ... sea/ocean/lake/river/pool/water, washed up on, he under water, he underwater`,
      },
      anyOf(IN_A_BAD_WAY, BREATHLESS, DROWSY, { en: `froth, foam, splutter, cough/vomit/bring up water` }),
    ),
  ],
  [
    "choking",
    together(
      {
        en: `grab/clutch/hold/claw ... throat/neck, hands at/on/around/to throat/neck, cannot cough,
          cannot speak or cough, gone/went silent/purple, eyes bulging, squeak, wheezing noise/sound,
          whistling noise/sound, mouth open and no`,
      },
      A_MEAL,
      SOMEONE_ELSE,
    ),
  ],
  [
    "anaphylaxis",
    together(
      anyOf(
        IN_A_BAD_WAY,
        {
          en: `he/and coughing/wheezing/retching, voice gone/changed/different, throat scratchy/itchy/thick/lumpy,
            lump in throat, no/without/forgot epipen/pen, not have epipen/pen`,
        },
        near({ en: `lips, tongue, neck` }, SWOLLEN),
      ),
      AN_ALLERGEN,
      {
        en: `just/accidentally ate/had/took/stung, by mistake/accident, minutes ago, having ... reaction,
          had nuts/peanuts in, it had`,
      },
    ),
  ],
  [
    "heavyBleeding",
    anyOf(
      together(
        { en: `bleeding, losing blood, gash, gashed, slashed` },
        anyOf(IN_A_BAD_WAY, { en: `artery, jugular, femoral, with every heartbeat, belt around, fistula, mouthfuls` }),
      ),
      together(
        { en: `spit/spitting ... blood, throat bleeding, bleeding from throat/mouth` },
        { en: `tonsils out/removed, tonsillectomy` },
      ),
    ),
  ],
  [
    "seizure",
    together(
      twoOf(
        {
          en: `jerk, jolting, judder, twitching all over, spasming, thrashing, flailing,
            shaking violently/uncontrollably, violently shaking, bucking`,
        },
        { en: `rigid, stiff as board/plank, gone/went stiff, arching, locked up, clenched` },
        anyOf(DOWN, AN_ALARMING_NOISE, {
          en: `not look at me/us, staring, eyes flickering/fluttering, not snap out, grunting, temperature/fever spiked,
            gone/went blue`,
        }),
      ),
      SOMEONE_ELSE,
    ),
  ],
  [
    "birth",
    together(
      {
        en: `it/he/she coming now/out/fast/quick, head/foot/feet/cord out/showing/there/hanging, see hair, she pushing,
          i pushing, ring of fire, not make it to hospital, no time to get, pulled over`,
      },
      anyOf(PREGNANT, { en: `contractions, labor, labour, waters, pushing in car/taxi/back` }),
    ),
  ],
  [
    "majorInjury",
    together(
      GREAT_FORCE,
      anyOf(IN_A_BAD_WAY, {
        en: `cannot/not get up, cannot feel legs/arms/feet, badly hurt, hurt bad/badly, trapped, pinned, mangled,
          helmet cracked/smashed/split, landed on head/neck, head bleeding, bleeding from head/ear/mouth,
          people hurt/injured, casualties`,
      }),
    ),
  ],
  [
    "stroke",
    twoOf(
      {
        en: `mumble, babble, muddled, jumbled, cannot/barely speak, try/struggle to speak, only noises/sounds/grunts,
          not make sense, speech/voice odd/off/slow/wrong/different, sounds odd/weird/strange/funny,
          cannot understand him, cannot say, cannot tell me/us name`,
      },
      {
        en: `arm/leg/hand/side gone, arm/leg/hand not work/move/lift, cannot lift/raise/use/move ... arm/hand/leg,
          arm hanging/flopping, keep dropping, no grip, dragging ... leg/foot, arm hangs/flops/dangles`,
      },
      {
        en: `side/half/corner of mouth/face, face/mouth/smile not right,
          face/mouth/smile odd/different/funny/weird/strange`,
      },
      { en: `lean/list/slump/tilt/veer ... side/left/right, lost balance, cannot stand up` },
    ),
  ],
  [
    "poisoning",
    together(
      SOMETHING_TOXIC,
      anyOf(IN_A_BAD_WAY, DOWN, { en: `burning up, rigid, overheating, hallucinating, pupils, foaming` }),
    ),
  ],
  [
    "poisoning",
    together(
      near(SWALLOWED, { en: `off/from bush/hedge/shrub, unknown berry/plant/mushroom, from/under sink` }),
      anyOf(VOMITING, DROWSY),
    ),
  ],
  [
    "heartAttack",
    anyOf(
      together(
        { en: `chest pain, pain/pressure/tightness in/across chest, chest hurt/tight/heavy` },
        anyOf(IN_A_BAD_WAY, {
          en: `bad/weak/dodgy/dicky heart/ticker, heart condition/disease/failure/patient/trouble,
            cardiac history/patient`,
        }),
      ),
      together(
        {
          en: `indigestion/heartburn/pain/ache ... down/into/to jaw, indigestion/heartburn ... arm, jaw and arm,
            arm and jaw, pain/ache down left arm`,
        },
        anyOf(SWEATING, IN_A_BAD_WAY, BREATHLESS),
      ),
    ),
  ],
  [
    "strugglingToBreathe",
    anyOf(
      together(
        AN_ALARMING_NOISE,
        { en: `breathing in, when he breathe, every/each breath, his/her breathing, try to breathe` },
        SOMEONE_ELSE,
      ),
      together(
        BREATHLESS,
        anyOf(IN_A_BAD_WAY, {
          en: `lips dark, barely/cannot type/text/move, worse by minute, worse fast, pump/inhaler empty, heart failure,
            blood clot`,
        }),
      ),
    ),
  ],
  [
    "unresponsive",
    together(
      DOWN,
      anyOf(
        IN_A_BAD_WAY,
        DROWSY,
        AN_ALARMING_NOISE,
        { en: `through window/letterbox, not answer door, cold to touch, groaning, moaning, not know how long` },
        together(SUDDENLY, { en: `not get up` }),
      ),
      SOMEONE_ELSE,
    ),
  ],
];

const AN_EVERYDAY_REASON = words({
  en: `tantrum, playing, hangover, hungover, hay fever, a cold, blocked/stuffy/runny nose, snotty, dentist, toothache,
    ulcer, sore throat, stiff neck`,
});

export const ACCOUNTS = SIGNS.map(([group, signs]) => ({
  group,
  signs: happeningNow(
    unless(signs, FINE_NOW, UNHURT, NOW_AND_THEN, DAYS_AGO, SLIGHT, NOT_A_PERSON, AN_EVERYDAY_REASON),
  ),
}));
