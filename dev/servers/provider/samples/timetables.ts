import type { Dice } from "../../../dice";

/** Monday to Sunday and then a holiday, in the provider's notation. A closed day is empty. */
type Week = string[];

export function everyDay(span: string): Week {
  return weekOf(span, span, span);
}

function weekOf(weekday: string, saturday = "", restDay = ""): Week {
  return [weekday, weekday, weekday, weekday, weekday, saturday, restDay, restDay];
}

function shopWeek(dice: Dice, closes: string[], opensOnRestDays: number): Week {
  const opens = dice.pick(["0800", "0830", "0900", "0900", "0900", "0930", "1000"]);
  const saturday = dice.chance(0.85) ? `${opens}-${dice.pick(["1300", "1300", "1330", "1400", "1500", "1700"])}` : "";
  const restDay = dice.chance(opensOnRestDays) ? `1000-${dice.pick(["1300", "1800", "2100"])}` : "";
  const week = weekOf(`${opens}-${dice.pick(closes)}`, saturday, restDay);
  if (dice.chance(0.3))
    week[dice.int(0, 4)] = `${opens}-${dice.pick(["1230", "1300", "1910", "2000", "2030", "2100"])}`;
  return week;
}

export function clinicWeek(dice: Dice): Week {
  return dice.chance(0.03) ? [] : shopWeek(dice, ["1730", "1800", "1800", "1830", "1900", "2000"], 0.1);
}

export function pharmacyWeek(dice: Dice): Week {
  // Both of the provider's ways to write a night.
  if (dice.chance(0.03)) return everyDay(dice.pick(["0900-2500", "0830-0030", "1000-2400", "0000-2400"]));
  return dice.chance(0.02) ? [] : shopWeek(dice, ["1800", "1830", "1900", "1930", "2000", "2100", "2200"], 0.2);
}

export function childClinicWeek(dice: Dice): Week {
  return weekOf(`${dice.pick(["0900", "1800"])}-${dice.pick(["2300", "2400"])}`, "0900-2200", "0900-1800");
}

export function buildingWeek(dice: Dice): Week {
  if (dice.chance(0.5)) return everyDay(dice.pick(["0000-2400", "0000-2400", "0000-2359", "0500-2500"]));
  return dice.chance(0.1) ? [] : shopWeek(dice, ["1700", "1800", "2200"], 0.3);
}
