import { anyOf, except, together, unless, unlessNear, words } from "../../engine/patterns";
import { AGE } from "../age";
import { BLUE, LIMP, PREGNANT, TURNING_BLUE, WRONG_COLOUR } from "../body";
import { FINE_NOW, happeningNow } from "../circumstances";
import { NOT_WAKING } from "./unresponsive";

const BABY = except(
  anyOf(AGE.baby, AGE.underOne, {
    ko: `12~36 개월, 돌쟁이, 요람, 유모차, 속싸개`,
    en: `12~36 month old, little one, crib, cot, bassinet, moses basket, pram, stroller, pushchair, preemie,
      he 1~11/two/three/four/five/six/seven/eight/nine/ten weeks/months`,
  }),
  { en: `weeks/months post/after/into/sober/clean/along/gone/late/out/ago` },
);

const YOUNG_CHILD = anyOf(BABY, AGE.child, AGE.oneToTwelve, { ko: `애` });

const BAD_COLOUR = unlessNear(
  anyOf(BLUE, {
    ko: `얼룩덜룩, 대리석, 창백, 까맣게 넘어가다/질리다, 얼굴/입술 까매지다/거무스름`,
    en: `mottled, marbled, lips dark, went/gone/turned dark/white, no color/colour`,
  }),
  {
    ko: `멍, 몽고반점, 반점, 점, 변, 똥, 응가, 엉덩이, 옷, 장난감, 핏줄, 혈관, 콧물, 크레파스, 물감`,
    en: `eye, bruise, birthmark, spot, mark, vein, poop, poo, stool, blanket, toy, crayon, paint, blues, shirt, candy,
      wear, onesie, clothes, dye, food, line, sweater, jumper, dress, cardigan, hat, sock, top, towel, sheet, babygrow,
      nappy, diaper,
      blue icing, blueberry pouch/puree/juice`,
  },
);

const BARELY_THERE = words({
  ko: `울음/울음소리 약하다/없다/가늘다, 울지도 않다/못, 울 힘 없다, 눈 못 맞추다, 눈 풀리다, 초점 없다, 깨우기 힘들다,
    대천문/숨구멍 부풀다/볼록/불룩/튀어나오다, 몸 힘 없다, 처지다, 쳐지다, 까라지다, 깨워도,
    팔다리/고개/머리 떨어지다/덜렁/늘어지다, 갑자기 고개/목 못 가누다, 반응 약하다/둔하다/느리다, 젖/젖병/분유 못 빨다,
    빨 힘 없다, 인형/헝겊/시체 처럼, 맥 없다, 힘 없이, 눈만 감고, 팔/다리 덜렁/늘어뜨리다, 팔다리 늘어뜨리다,
    팔 툭 떨어지다, 고개 꺾이다, 울음소리 모기, 보라색/보랏빛/자주색/검붉다 반점/발진 번지다/퍼지다,
    눌러도 안 없어지다 반점/발진`,
  en: `weak cry, cry weak/weakly, too weak to cry/feed, barely/hardly moving/responding/awake/wakes, lethargic,
    listless, bulging fontanelle/fontanel/soft, fontanelle/fontanel/spot bulging, grunt with every/each breath,
    rash not fade, rash that not fade, not wake to/for feed, hardly/barely cry, no muscle tone, no tone/strength/power,
    head/arm/body flop, like doll/noodle/jelly, wet noodle, too weak to suck/move/drink, barely/hardly react,
    weak and/not ... cry/move/feed, sleepy and weak, weak and sleepy, just lies/lying there, very/so weak,
    arm/leg/limb/head dangle/loll, arm/leg/limb hang there/down/loose, gone/went loose/slack, high pitched cry/scream,
    moaning cry, rash ... not fade/blanch, rash/spots ... glass/tumbler, fail glass/tumbler test,
    press/roll glass/tumbler, non blanching, cannot hold head up anymore, not focus on me, cold and still,
    purple/purplish spots/rash/blotches/dots ... fever/temperature,
    purple/purplish spots/rash/blotches/dots and fever/temperature,
    fever/temperature and/with purple/purplish spots/rash/blotches/dots`,
});

const NEITHER_OR_A_SHADE = words({
  en: `not blue/floppy/limp/pale/grey/gray/mottled/drowsy/sleepy/lethargic or blue/floppy/limp/grey/gray/mottled,
    baby blue sweater/jumper/dress/cardigan/shirt/top/hat/blanket/paint/eyes`,
});

export const illBaby = happeningNow(
  unless(
    anyOf(
      { en: `soft spot ... bulging, bulging soft spot, fontanelle/fontanel bulging` },
      together({ en: `arms/limbs/legs dangle, head loll` }, WRONG_COLOUR),
      together(except(anyOf(LIMP, TURNING_BLUE), NEITHER_OR_A_SHADE), YOUNG_CHILD),
      together(anyOf(except(BAD_COLOUR, NEITHER_OR_A_SHADE), WRONG_COLOUR, BARELY_THERE, NOT_WAKING), BABY),
    ),
    PREGNANT,
    FINE_NOW,
    {
      ko: `육아, 보느라, 돌보느라, 키우느라, 재우느라, 낳고, 뱃속, 태동, 물감, 크레파스, 사인펜`,
      en: `dangle in/from carrier/sling/bouncer/swing/seat/highchair`,
    },
  ),
);
