import { textOf } from "./fields";

const AREA = "02|0[3-6][1-5]";
const MOBILE = "01[016-9]";

/** A number such as 1577-0675 is dialled without the area code that some rows put before it. */
const NATIONAL_NUMBER = new RegExp(`^(?:(?:${AREA})-?)?(1[5-8]\\d\\d)-?(\\d{4})(?!\\d)`);
/** What follows the number, such as an extension, a range or a second line, is left off. */
const FULL_NUMBER = new RegExp(`^(${AREA}|${MOBILE}|050\\d|0[578]0)-?(\\d{3,4})-?(\\d{4})(?!\\d)`);
const MOBILE_NUMBER = new RegExp(`^(?:${MOBILE})-`);
const PLACEHOLDER = /-0+-/;

/** Null for anything that would not ring from a mobile phone, such as a number with no area code. */
export function phoneOf(value: unknown): string | null {
  const typed = (textOf(value) ?? "")
    .replace(/^\D+/, "")
    .replace(/[\s().-]+/g, "-")
    .replace(/^050-(?=\d{5})/, "050");
  const phone = (typed.match(NATIONAL_NUMBER) ?? typed.match(FULL_NUMBER))?.slice(1).join("-");
  return phone && !PLACEHOLDER.test(phone) ? phone : null;
}

/** For a field that may hold someone's own mobile number, which is not ours to publish. */
export function landlineOf(value: unknown): string | null {
  const phone = phoneOf(value);
  return phone && !MOBILE_NUMBER.test(phone) ? phone : null;
}
