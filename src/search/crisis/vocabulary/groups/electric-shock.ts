import { together, unless, unlessNear, words } from "../../engine/patterns";
import { FINE_NOW, happeningNow } from "../circumstances";

const ELECTRICITY = words({
  ko: `콘센트, 전선, 전깃줄, 고압선, 고압, 전류, 누전, 배전반, 두꺼비집, 220 v/볼트, 전기 작업/공사, 멀티탭, 플러그,
    전기 기사, 변압기, 차단기, 용접`,
  en: `cord, cable, plug, charger, appliance, outlet, socket, wire, wiring, power line/cord/cable, mains, voltage,
    volt, fuse box, breaker, electrical, electricity, electrician, transformer, electric fence/panel, taser`,
});

const SHOCKED = words({
  ko: `감전, 전기 먹다/쇼크, 전기 통했, 벼락/번개/낙뢰 맞다, 전기 화상,
    고압선/고압/전류 ... 닿다/만지다/흐르다/건드리다, 전기 ... 튕기다`,
  en: `electrocute, electrocution, electric/electrical shock/burn, struck/hit by lightning/lightening,
    lightning strike/struck/hit, big/huge/bad/massive/strong/nasty shock from, touch/grab/hit ... power line,
    touch/grab live wire`,
});

/** Nerve pain is often likened to a shock. */
const ONLY_FEELS_LIKE_IT = words({
  ko: `듯, 듯이, 처럼, 것처럼, 느낌, 같은, 것같이, 정전기, 마냥`,
  en: `like, sensation, feeling, static, type, shooting, nerve, shock pain`,
});

export const electricShock = happeningNow(
  unless(unlessNear(SHOCKED, ONLY_FEELS_LIKE_IT), FINE_NOW),
  unless(
    together(ELECTRICITY, {
      ko: `젓가락, 튕기다, 못 떼다/놓다, 안 떨어지다, 쓰러지다, 늘어지다, 울다, 물어뜯다, 전기 오르다/통하다`,
      en: `shocked, shock from, got shock, big/bad shock, zapped, jolt, thrown, threw him/her, cannot let go,
        stuck fork/knife/key/finger, touch/grab live, collapsed`,
    }),
    ONLY_FEELS_LIKE_IT,
    FINE_NOW,
    { ko: `요금`, en: `bill` },
  ),
);
