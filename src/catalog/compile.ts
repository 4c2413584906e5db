import type { Answer, QuestionSet, Step } from "./authoring";
import type { Patient } from "./patient";
import { MAX_WEIGHT, questionSchema, type Question } from "./schema";

/** A point in a check: the questions still to come, and what has been said that decides which are asked. */
type Position = { ahead: Step[]; patient: Patient; doctorBranchQueued: boolean };

/** A question, and where each of its answers leads. */
type Node = { step: Step; next: (Node | null)[] };

/**
 * Lays a set out as the spec's plain graph. A question that leads to different places, depending on
 * the patient or on an earlier finding, gets one copy for each.
 */
export function compile(set: QuestionSet): Question[] {
  const nodes = layOut(set);
  const idOf = (node: Node) => {
    const copy = nodes.filter(({ step }) => step.id === node.step.id).indexOf(node);
    return `${set.id}.${node.step.id}${copy === 0 ? "" : `.${copy + 1}`}`;
  };
  return nodes.map((node, order) =>
    questionSchema.parse({
      id: idOf(node),
      setId: set.id,
      key: node.step.id,
      order,
      text: node.step.text,
      listsSigns: node.step.listsSigns ?? false,
      options: node.next.map((next, index) => ({ ...node.step.answers[index], nextQuestionId: next && idOf(next) })),
    }),
  );
}

/** Returns the nodes with each one before all that it leads to. */
function layOut(set: QuestionSet): Node[] {
  const erBranch = set.erBranch?.map(carryingWeight) ?? [];
  const doctorBranch = set.doctorBranch?.map(carryingWeight) ?? [];
  const nodes: Node[] = [];
  const visited = new Map<string, Node>();

  function after(answer: Answer, { ahead, patient, doctorBranchQueued }: Position): Node | null {
    if (answer.redFlag) return null;
    if (answer.needs === "er") return nodeAt({ ahead: erBranch, patient: {}, doctorBranchQueued: false });
    const queuesBranch = answer.needs === "clinicToday" && !doctorBranchQueued;
    return nodeAt({
      ahead: [...(answer.opens ?? []), ...ahead, ...(queuesBranch ? doctorBranch : [])],
      patient: { ...patient, ...answer.patient },
      doctorBranchQueued: doctorBranchQueued || queuesBranch,
    });
  }

  function nodeAt(position: Position): Node | null {
    const [step, ...ahead] = position.ahead;
    if (!step) return null;
    if (!isAsked(step, position.patient)) return nodeAt({ ...position, ahead });

    const key = JSON.stringify({ ...position, ahead: position.ahead.map(({ id }) => id) });
    const node =
      visited.get(key) ??
      nodeFor(
        step,
        step.answers.map((answer) => after(answer, { ...position, ahead })),
      );
    visited.set(key, node);
    return node;
  }

  function nodeFor(step: Step, next: Node["next"]): Node {
    const twin = nodes.find((node) => node.step === step && node.next.every((target, index) => target === next[index]));
    if (twin) return twin;
    const node = { step, next };
    nodes.unshift(node);
    return node;
  }

  nodeAt({ ahead: set.questions, patient: {}, doctorBranchQueued: false });
  return nodes;
}

function isAsked({ onlyFor }: Step, { age, pregnancy }: Patient): boolean {
  return onlyFor?.some((trait) => trait === age || trait === pregnancy) ?? true;
}

/** A branch carries its finding's weight, so its reassuring answers are weighted too. */
function carryingWeight(step: Step): Step {
  return { ...step, answers: step.answers.map((answer) => ({ ...answer, weight: MAX_WEIGHT })) };
}
