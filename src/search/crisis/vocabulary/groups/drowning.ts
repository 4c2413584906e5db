import {
  anyOf,
  except,
  followedBy,
  near,
  phrase,
  together,
  unless,
  unlessAnywhere,
  unlessNear,
  words,
} from "../../engine/patterns";
import { DROWSY, LIMP, SOMEONE, TURNING_BLUE } from "../body";
import { A_COMPARISON, ALARM, FINE_NOW, happeningNow } from "../circumstances";
import { NOT_WAKING } from "./unresponsive";

const WATER = words({
  ko: `물, 물속, 바다, 바닷물, 강, 강물, 한강, 계곡, 호수, 저수지, 둠벙, 방죽, 연못, 하천, 수영장, 풀장, 욕조, 목욕탕, 탕, 우물,
    수로, 파도, 급류, 양동이, 대야, 고무통, 물통, 웅덩이, 개울, 냇가, 도랑`,
  en: `water, pool, swimming pool, lake, river, sea, ocean, pond, canal, bath, bathtub, tub, hot tub, stream, reservoir,
    wave, current, surf, deep end, creek, dam, bucket, ditch, flood, jacuzzi, garden/fish pond,
    paddling/kiddie/backyard pool, harbour, harbor, quarry, weir, loch, marina, dock, bay`,
});

const DROWNING = except(
  { ko: `익수, 익사, 익사 뻔`, en: `drown, nearly/almost drowned` },
  {
    en: `drown in work/debt/homework/paperwork/email/bill/sweat/mucus/snot/stress/assignment/sorrow/tear/deadline/phlegm/laundry,
      drown out/sorrow/rat, worried/afraid/scared ... could drown, like i drowning, like/i drowning,
      drown in lungs/fluid`,
  },
);

/** "Drowning in chores and my feet ache": no water, nobody named, and the writer goes on to something else. */
const OVERWHELMED = unlessAnywhere(
  followedBy({ en: `drowning in` }, { en: `and my, i have, any tips, lol` }),
  WATER,
  SOMEONE,
  ALARM,
  { en: `help, people, they, beach, blood, vomit, mud, car, well` },
);

const WENT_UNDER = anyOf(
  phrase(WATER, {
    ko: `빠지다, 휩쓸리다, 떠내려가다, 가라앉다, 잠겨/잠긴/잠겼, 건지다, 허우적, 안 떠오르다, 못 나오다, 떠 있다,
      엎어져, 엎드린, 휘말리다, 빨려 들어가다, 쓸려 가다, 사라지다, 실종, 거꾸로/머리 빠지다/박히다, 머리 거꾸로,
      에서 안 보이다`,
  }),
  phrase(
    {
      en: `fell/fallen in/into, headfirst in/into, head first in/into, upside down in,
        car/van/bus went/drove/plunged in/into, cannot see/find him/her in, disappeared in/under, sank in, face down in,
        facedown in, bottom of, swept away/out by/to/in, swept into, slipped/went under, slipped/went under in,
        found floating in, pull/drag/fish/rescue out/from, pull/drag/fish out of, pull/drag/fish/rescue him from,
        pull/drag/fish him out of, he floating in, cannot get out of`,
    },
    WATER,
  ),
  near(WATER, {
    ko: `잠긴/잠겨/잠겼, 가라앉았/가라앉아, 떠내려가다, 휩쓸리다, 허우적, 건졌/건져`,
    en: `swept, floating face, body/someone floating, went under, sank, not surface`,
  }),
  phrase(
    { en: `in trouble/difficulty in, found him in, struggling in, drowning in, missing in` },
    except(WATER, { en: `bath, bathtub, tub, ditch, bucket` }),
  ),
  together(
    {
      en: `jump/dive/fall/go off pier/jetty/boat/dock/rocks/paddleboard,
        jump/dive/go in canal/river/lake/sea/water/quarry/pool/ocean`,
    },
    { en: `cannot see/find him, not come up, not surface, no sign of him, disappeared, cannot swim` },
  ),
  {
    ko: `바다/강/저수지/호수/계곡 떨어지다/추락, 튜브 ... 빠지다/뒤집히다, 이안류, 보트/카약 뒤집히다, 물속 안 나오다,
      물/바다/강/저수지/호수/계곡 들어가서/들어갔는데/들어갔다가/들어가더니/들어간/뛰어들다/다이빙/잠수 ... 안 나오다/올라오다/보이다/떠오르다, 얼음 깨지다 빠지다,
      배/보트/갯바위/방파제/선착장 에서 떨어지다/추락, 물 목/가슴/턱 까지 차다/차오르다, 얼굴/코 박고 떠, 차 안 ... 물 차오르다/들어오다,
    물속 한참, 얼음 깨져서/깨지면서/꺼져서 ... 들어가다/빠지다`,
    en: `rip current/tide, riptide, fell overboard, under water ... minute, fell/went/broke through ice,
      underwater/submerged for/long, under water for, not come back up, not resurface, inhale ... water, water in lungs,
      went/gone under and not come/surface, went/gone under not come/surface, face/head under ... water,
      he/she/baby/kid under for, capsize, boat/kayak/canoe/raft/float flipped/overturned/sank, under water ... long,
      he submerged, caught/stuck in rip/undertow, floating face down, floating facedown, out of his/her depth in/and,
      keep going under, man overboard, cut off by tide, swept/washed off rocks/pier/jetty/boat/breakwater,
      stuck/trapped/held underwater, stuck/trapped/held under water/boat/ice, out of pool/lake/pond ... on/at bottom,
      found him underwater, found him under water`,
  },
);

const ONLY_A_THING = words({
  ko: `핸드폰, 휴대폰, 폰, 반지, 안경, 이어폰, 보청기, 귀, 렌즈, 물이 빠지다, 염색, 무릎, 머리카락, 생쥐`,
  en: `phone, ring, glasses, key, earbud, hearing aid, inhaler, pool area/deck/house/hall, get out of bath/bathtub/tub`,
});

const IN_TROUBLE = anyOf(
  together(DROWSY, { ko: `기침, 토하다, 바닥 있었`, en: `cough, vomit, on/at bottom` }),
  LIMP,
  NOT_WAKING,
  TURNING_BLUE,
  {
    ko: `숨 안 쉬다, 안 떠오르다/올라오다, 가라앉았, 건지다, 허우적, 떠내려가다, 거품, 안 움직이다`,
    en: `he/she blue, not breathing/moving, not come up/out, went under, sinking, slipped under, face down`,
  },
);

export const drowning = happeningNow(
  unless(
    anyOf(
      except(DROWNING, OVERWHELMED),
      unlessNear(WENT_UNDER, ONLY_A_THING, A_COMPARISON),
      together(
        {
          ko: `해수욕장, 수영하다, 물놀이, 물속, 물/욕조/수영장 꺼내다/구하다/구조`,
          en: `lifeguard, swimming, underwater, under water,
            in/into/from pool/lake/river/sea/water/bath/tub/bathtub/reservoir/pond/ocean,
            out of pool/lake/river/sea/water`,
        },
        IN_TROUBLE,
      ),
    ),
    FINE_NOW,
  ),
);
