import { useEffect } from "react";
import { questionsOf } from "../catalog";
import { answerTakenBack, draftClosed, selectAnswers } from "../store/drafts";
import { giveAnswer, type Draft } from "../store/giveAnswer";
import { progressOf, walk, type AnswerIds } from "../triage/walk";
import { useAppDispatch, useAppSelector } from "./useStore";

export function useQuestions(draft: Draft) {
  const { checkId, symptom } = draft;
  const dispatch = useAppDispatch();
  const questions = questionsOf(symptom.questionSetId);
  const walked = walk(
    questions,
    useAppSelector((state) => selectAnswers(state, checkId)),
  );

  useEffect(() => () => void dispatch(draftClosed(checkId)), [dispatch, checkId]);

  return {
    question: walked.current,
    number: walked.answered.length + 1,
    progress: progressOf(walked, questions),
    answer: (answer: AnswerIds) => dispatch(giveAnswer(draft, answer)),
    takeBack: () => dispatch(answerTakenBack(checkId)),
  };
}
