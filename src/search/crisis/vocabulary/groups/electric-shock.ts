import { anyOf, together, unless, unlessNear, words } from "../../engine/patterns";
import { A_COMPARISON, FINE_NOW, happeningNow } from "../circumstances";

const ELECTRICITY = words({
  ko: `콘센트, 전선, 전깃줄, 고압선, 고압, 전류, 누전, 배전반, 두꺼비집, 220 v/볼트, 전기 작업/공사, 멀티탭, 플러그,
    전기 기사, 변압기, 차단기, 용접, 코드, 충전기, 케이블, 전봇대, 전기줄, 전기선, 분전함, 형광등/전등/전구 갈다,
    전기 울타리/기구/제품, 드라이기, 전기 만지다/고치다, 가로등, 양수기, 모터, 펌프, 발전기`,
  en: `cord, cable, plug, charger, appliance, outlet, socket, wire, wiring, power line/cord/cable, mains, voltage, volt,
    fuse box, breaker, electrical, electricity, electrician, transformer, electric fence/panel, taser,
    power strip/point, extension lead, hair dryer, toaster, light fixture, 110~999 v, street lamp/light,
    change/fix light/bulb/fuse, lamp post, washing machine, fridge, microwave, cooker, rewire, electrics, consumer unit,
    junction box, breaker panel, light fitting/switch, live/third rail, pylon, substation, welder`,
});

const SHOCKED = words({
  ko: `감전, 전기 먹다/쇼크, 전기 통했, 벼락/번개/낙뢰 맞다, 전기 화상,
    고압선/고압/전류 ... 닿다/만지다/흐르다/건드리다, 전기 ... 튕기다, 전기 맞다, 낙뢰/벼락 사고/떨어지다,
    전기/전류 ... 몸 흐르다/통하다/지나가다, 110~99999 볼트/v 만지다/닿다/먹다, 전깃줄/전기줄/송전선 닿다,
    전기 팍/확/세게/퍽 오다/오르다/통하다, 전기 탔/타서/타가/타고, 전기 붙다 안 떨어지다,
    110~99999 볼트/v 맞다/흐르다/통하다, 110~99999 볼트/v 몸, 전기 올라서/통해서 ... 넘어가다/넘어지다/쓰러지다/기절,
    전기 올라서/통해서 못 일어나다/움직이다`,
  en: `electrocute, electrocution, electric/electrical shock/burn, struck/hit by lightning, lightning strike/struck/hit,
    big/huge/bad/massive/strong/nasty shock from, touch/grab/hit ... power line, touch/grab live wire,
    hit with/by ... voltage/volt/current, electricity/current go/pass/run/shot through,
    power line/cable ... fell/landed/touched, dryer/toaster/heater/radio fell in/into bath/tub/bathtub,
    hit/touch overhead line/wire/cable, stuck to wire/cable/fence, belt/jolt/blast of electricity,
    contact/touch ... voltage, 110~99999 v/volt ... through, took/got/touched 110~99999 v/volt,
    shock/belt/jolt/zap off/from mains/kettle/toaster/socket/plug/cooker/mower/lawnmower/heater/drill/pump/switch/lamp/fridge/machine,
    drill/cut/dig/saw/nail/step ... live wire/cable/rail, it live and ... touch/grab/hold,
    touch/grab/hold ... it was live, on live/third rail,
    pump/motor/machine/heater/dryer/fence/wire/panel shocked/zapped him/me, got current from/off,
    tased, tasered,
    power/electric/overhead line/cable/wire come down on, touch live/third rail,
    hit/shocked/zapped with 110/120/220/230/240/277/380/415/480`,
});

const ONLY_FEELS_LIKE_IT = anyOf(A_COMPARISON, { ko: `정전기`, en: `static, shooting, nerve` });

export const electricShock = happeningNow(
  unless(unlessNear(SHOCKED, ONLY_FEELS_LIKE_IT), FINE_NOW),
  unless(
    together(ELECTRICITY, {
      ko: `젓가락, 튕기다, 못 떼다/놓다, 안 떨어지다, 쓰러지다, 늘어지다, 울다, 물어뜯다, 전기 오르다/통하다/오다,
        입/손/손가락/입술/피부 탔/타고/타서/그을리다/까맣다/화상, 날아가다, 나가떨어지다, 펑 하다,
        손가락/포크/핀/열쇠/쇠 넣다/꽂다/쑤시다, 몸 굳다, 정신 잃다, 안 움직이다, 매달리다, 넘어갔, 바닥 누워, 찌릿하더니`,
      en: `shocked, shock from, got shock, big/bad shock, zapped, jolt, thrown, threw him/her, cannot let go,
        stuck fork/knife/key/finger, touch/grab live, collapsed, he/she dropped/fell,
        burn/burnt/black/charred mouth/hand/finger/lip, mouth/hand/finger/lip burn/burnt/black/charred,
        chew/bit/bite through/into, chew/bit ... cord/cable/wire,
        put/poke/stick fork/knife/key/finger/pin/metal/hairpin/clip/nail/coin/chopstick/screwdriver/tweezers/scissors/something in,
        flew back, blown back, not moving, hanging from, now he on floor/ground, he went down, shock off,
        knocked him ... off/over/back`,
    }),
    ONLY_FEELS_LIKE_IT,
    FINE_NOW,
    { ko: `요금`, en: `bill` },
  ),
);
