import { anyOf, together, unless, unlessNear, words } from "../../engine/patterns";
import { A_COMPARISON, FINE_NOW, happeningNow } from "../circumstances";

const ELECTRICITY = words({
  ko: `콘센트, 전선, 전깃줄, 고압선, 고압, 전류, 누전, 배전반, 두꺼비집, 220 v/볼트, 전기 작업/공사, 멀티탭, 플러그,
    전기 기사, 변압기, 차단기, 용접`,
  en: `cord, cable, plug, charger, appliance, outlet, socket, wire, wiring, power line/cord/cable, mains, voltage,
    volt, fuse box, breaker, electrical, electricity, electrician, transformer, electric fence/panel, taser`,
});

const SHOCKED = words({
  ko: `감전, 전기 먹다/쇼크, 전기 통했, 벼락/번개/낙뢰 맞다, 전기 화상,
    고압선/고압/전류 ... 닿다/만지다/흐르다/건드리다, 전기 ... 튕기다, 전기 맞다`,
  en: `electrocute, electrocution, electric/electrical shock/burn, struck/hit by lightning/lightening,
    lightning strike/struck/hit, big/huge/bad/massive/strong/nasty shock from, touch/grab/hit ... power line,
    touch/grab live wire, hit with/by ... voltage/volt/current`,
});

const ONLY_FEELS_LIKE_IT = anyOf(A_COMPARISON, { ko: `정전기`, en: `static, shooting, nerve` });

export const electricShock = happeningNow(
  unless(unlessNear(SHOCKED, ONLY_FEELS_LIKE_IT), FINE_NOW),
  unless(
    together(ELECTRICITY, {
      ko: `젓가락, 튕기다, 못 떼다/놓다, 안 떨어지다, 쓰러지다, 늘어지다, 울다, 물어뜯다, 전기 오르다/통하다`,
      en: `shocked, shock from, got shock, big/bad shock, zapped, jolt, thrown, threw him/her, cannot let go,
        stuck fork/knife/key/finger, touch/grab live, collapsed, he/she dropped/fell`,
    }),
    ONLY_FEELS_LIKE_IT,
    FINE_NOW,
    { ko: `요금`, en: `bill` },
  ),
);
