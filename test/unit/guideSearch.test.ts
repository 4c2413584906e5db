import { describe, expect, it } from "@jest/globals";
import { disassemble } from "es-hangul";
import { GUIDES } from "../../src/first-aid";
import { searchGuides } from "../../src/first-aid/search";

const found = (query) => searchGuides(query).map(({ id }) => id);

describe("searchGuides", () => {
  it.each([
    ["CPR", "cpr-adult"],
    ["심폐소생술", "cpr-adult"],
    ["하임리히", "choking-adult"],
    ["제세동기", "aed"],
    ["burn", "burn"],
    ["열", "fever"],
    ["코피", "nosebleed"],
    ["epipen", "anaphylaxis"],
    ["뇌졸증", "stroke"],
    ["심장마비", "heart-attack"],
    ["seizure", "seizure"],
    ["vomiting", "vomiting"],
  ])("finds the word %s", (query, id) => {
    expect(found(query)[0]).toBe(id);
  });

  it.each([
    ["my baby is choking", "choking-infant"],
    ["my child is not breathing", "cpr-child"],
    ["he is not breathing", "cpr-adult"],
    ["I burned my hand", "burn"],
    ["i cut my finger", "cut-or-scrape"],
    ["stung by a bee", "bee-sting"],
    ["bitten by a snake", "snake-bite"],
    ["I want to die", "suicidal-thoughts"],
    ["아기가 목에 뭐가 걸렸어요", "choking-infant"],
    ["아기 숨 안 쉬어", "cpr-infant"],
    ["아빠가 숨을 안 쉬어요", "cpr-adult"],
    ["뜨거운 물에 손을 데였어요", "burn"],
    ["산에서 뱀에 물렸어요", "snake-bite"],
    ["머리 아파", "headache"],
    ["가슴이 너무 아파요", "heart-attack"],
    ["아이가 열이 나요", "child-fever"],
    ["코피가 안 멈춰요", "nosebleed"],
  ])("understands the sentence %s", (query, id) => {
    expect(found(query)[0]).toBe(id);
  });

  it.each([
    ["chok", "choking-adult"],
    ["심폐ㅅ", "cpr-adult"],
    ["심폣", "cpr-adult"],
    ["홧", "burn"],
    ["화사", "burn"],
    ["콮", "nosebleed"],
  ])("finds the half-typed %s", (query, id) => {
    expect(found(query)[0]).toBe(id);
  });

  it.each([
    ["heart attack", "  HEART   Attack "],
    ["heart attack", "heartattack"],
    ["can't breathe", "can’t breathe"],
    ["CPR", "ＣＰＲ"],
    ["심폐소생술", "심폐 소생술"],
    ["벌에 쏘였어요", "벌에쏘였어요"],
    ["화상", "화상".normalize("NFD")],
    ["화상", disassemble("화상")],
  ])("treats %s and %s alike", (clean, typed) => {
    expect(found(clean)).not.toEqual([]);
    expect(found(typed)).toEqual(found(clean));
  });

  it("puts every guide first for its own title", () => {
    const missed = GUIDES.filter(({ id, title }) => found(title.ko)[0] !== id || found(title.en)[0] !== id);
    expect(missed.map(({ id }) => id)).toEqual([]);
  });

  it("does not find a short word inside another", () => {
    expect(found("infant")).not.toContain("insect-bite");
  });

  it.each(["", "   ", "?!", ".*", "zzzzzz"])("finds nothing for %j", (query) => {
    expect(found(query)).toEqual([]);
  });
});
