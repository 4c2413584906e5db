/** Writes the catalog and the guides as one printable page, for a clinician to review. */
import { uniqBy } from "es-toolkit";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { renderToStaticMarkup } from "react-dom/server";
import { questionsOf, SYMPTOMS } from "../../src/catalog";
import { AREAS } from "../../src/catalog/areas";
import type { QuestionSet, Step, SymptomEntry } from "../../src/catalog/authoring";
import { DEPARTMENT_NAMES } from "../../src/catalog/departments";
import type { Localized } from "../../src/catalog/localized";
import type { Option } from "../../src/catalog/schema";
import { GUIDES } from "../../src/first-aid";
import type { Guide } from "../../src/first-aid/guide";

const ROOT = path.join(__dirname, "../..");
const OUTPUT = path.join(ROOT, "reports/catalog-review.html");

const STYLE = `
  @font-face { font-family: Pretendard; src: url(data:font/otf;base64,${readFileSync(path.join(ROOT, "assets/fonts/Pretendard-Regular.otf"), "base64")}) }
  body { font: 10pt/1.4 Pretendard, sans-serif; max-width: 60em; margin: auto; word-break: keep-all }
  h2 { break-before: page } h3 { break-after: avoid; margin: 2em 0 .4em } tbody { break-inside: avoid }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  td, th { border: 1px solid #bbb; padding: 2pt 5pt; text-align: left; vertical-align: top } th { background: #eef2f7 }
  .flag { color: #b91c1c }`;

const HOW_TO_READ: Localized[] = [
  { ko: "이 내용은 아직 의료진의 검토를 거치지 않았습니다.", en: "No clinician has reviewed this content." },
  {
    ko: "위험 신호(RED FLAG)를 고르면 즉시 119로 안내합니다. 그 밖에는 가중치의 합이 60 이상이면 응급실, 30 이상이면 당일 진료, 10 이상이면 약국(약국에 맞지 않는 증상은 당일 진료), 10 미만이면 자가 관리입니다.",
    en: "A red flag means 119 at once. Otherwise the weights are summed: 60 is an ER, 30 a doctor today, 10 a pharmacy (a doctor, if the symptom does not suit one), and less is home care.",
  },
  {
    ko: "질문은 위에서부터 묻습니다. ER 소견을 고르면 곧바로 ER 후속 질문으로, doctor 소견을 고르면 남은 질문 뒤에 doctor 후속 질문으로 갑니다.",
    en: "Questions are asked from the top. An ER finding goes straight to the ER follow-ups. A doctor finding adds the doctor follow-ups at the end.",
  },
];

function Lines({ heading, lines }: { heading: Localized; lines: Localized[] }) {
  return (
    <table>
      <tbody>
        <tr>
          <th>{heading.ko}</th>
          <th>{heading.en}</th>
        </tr>
        {lines.map(({ ko, en }) => (
          <tr key={en}>
            <td>{ko}</td>
            <td>{en}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

/** Each question once, with the condition under which it is asked. */
function stepsOf(set: QuestionSet) {
  const withOpened = (steps: Step[] = [], when = ""): { step: Step; when: string }[] =>
    steps.flatMap((step) => [
      { step, when: [when, step.onlyFor && `only for ${step.onlyFor.join(", ")}`].filter(Boolean).join("; ") },
      ...step.answers.flatMap(({ opens, label }) => withOpened(opens, `after “${label.en}”`)),
    ]);
  const all = [
    ...withOpened(set.questions),
    ...withOpened(set.erBranch, "ER follow-up"),
    ...withOpened(set.doctorBranch, "doctor follow-up"),
  ];
  return uniqBy(all, ({ step, when }) => step.id + when);
}

function effectOf({ redFlag, weight, needs, firstAidId }: Option): string {
  const finding = needs && (needs === "er" ? "ER finding" : "doctor finding");
  return [redFlag ? "RED FLAG" : String(weight), finding, firstAidId && `guide: ${firstAidId}`]
    .filter(Boolean)
    .join(" · ");
}

function SymptomPage({ symptom }: { symptom: SymptomEntry }) {
  const questions = questionsOf(symptom.questionSet.id);
  const departments = symptom.departments.map((id) => `${DEPARTMENT_NAMES[id].ko} ${DEPARTMENT_NAMES[id].en}`);
  return (
    <section>
      <h3>
        {symptom.name.ko} · {symptom.name.en} ({symptom.id})
      </h3>
      <p>
        {departments.join(", ")} · pharmacy-suitable: {symptom.pharmacySuitable ? "yes" : "no"} · guide:{" "}
        {symptom.firstAidId}
      </p>
      <table>
        <colgroup>
          <col />
          <col />
          <col style={{ width: "20%" }} />
        </colgroup>
        {stepsOf(symptom.questionSet).map(({ step, when }) => (
          <tbody key={step.id + when}>
            <tr>
              <th>{step.text.ko}</th>
              <th>{step.text.en}</th>
              <th>{when}</th>
            </tr>
            {questions
              .find(({ key }) => key === step.id)
              ?.options.map((option) => (
                <tr key={option.id} className={option.redFlag ? "flag" : undefined}>
                  <td>{option.label.ko}</td>
                  <td>{option.label.en}</td>
                  <td>{effectOf(option)}</td>
                </tr>
              ))}
          </tbody>
        ))}
      </table>
      <Lines heading={{ ko: "이럴 땐 진료", en: "Seek care if" }} lines={symptom.seekCareIf} />
    </section>
  );
}

function GuidePage({ guide }: { guide: Guide }) {
  const numbered = guide.steps.map(({ ko, en }, index) => ({ ko: `${index + 1}. ${ko}`, en: `${index + 1}. ${en}` }));
  return (
    <section>
      <h3>
        {guide.title.ko} · {guide.title.en} ({guide.id})
      </h3>
      <Lines heading={{ ko: "순서", en: "Steps" }} lines={numbered} />
      <Lines heading={{ ko: "하지 마세요", en: "Do not" }} lines={guide.warnings} />
      <Lines heading={{ ko: "이럴 땐 119", en: "Call 119 if" }} lines={guide.callWhen} />
      <p>
        {guide.source} · {guide.sourceUrl} · {guide.reviewedOn}
      </p>
    </section>
  );
}

const page = (
  <html lang="ko">
    <head>
      <meta charSet="utf-8" />
      <title>Barogil content review</title>
      <style>{STYLE}</style>
    </head>
    <body>
      <h1>바로길 내용 검토 · Barogil content review</h1>
      <p>
        {SYMPTOMS.length} symptoms · {GUIDES.length} guides
      </p>
      <Lines heading={{ ko: "읽는 법", en: "How to read this" }} lines={HOW_TO_READ} />
      {AREAS.map(({ id, name, categories }) => (
        <section key={id}>
          <h2>
            {name.ko} · {name.en}
          </h2>
          {categories
            .flatMap(({ symptoms }) => symptoms)
            .map((symptom) => (
              <SymptomPage key={symptom.id} symptom={symptom} />
            ))}
        </section>
      ))}
      <h2>응급처치 · First aid</h2>
      {GUIDES.map((guide) => (
        <GuidePage key={guide.id} guide={guide} />
      ))}
    </body>
  </html>
);

mkdirSync(path.dirname(OUTPUT), { recursive: true });
writeFileSync(OUTPUT, `<!doctype html>${renderToStaticMarkup(page)}`);
console.log(OUTPUT);
