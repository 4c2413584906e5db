import { CommonActions, useIsFocused } from "@react-navigation/native";
import { QuestionView } from "../../components/check/QuestionView";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { findSymptom } from "../../src/catalog";
import { useJustArrived } from "../../src/ui/useJustArrived";
import { useQuestions } from "../../src/hooks/useQuestions";
import { useT } from "../../src/i18n/useT";
import type { Draft } from "../../src/store/giveAnswer";
import { GoneScreen } from "../navigation/GoneScreen";
import { useAppNavigation, type ScreenProps } from "../navigation/routes";
import { Screen } from "../navigation/Screen";
import { useStepBack } from "../navigation/useStepBack";

export function QuestionsScreen({ route }: ScreenProps<"Questions">) {
  const { checkId, symptomId, inputText } = route.params;
  const symptom = findSymptom(symptomId);
  return symptom ? <Questions checkId={checkId} symptom={symptom} inputText={inputText} /> : <GoneScreen />;
}

function Questions(draft: Draft) {
  const t = useT();
  const navigation = useAppNavigation();
  const { question, number, progress, answer, takeBack } = useQuestions(draft);
  const justArrived = useJustArrived(useIsFocused() && number);
  useStepBack(number > 1, takeBack);

  function choose(questionId: string, optionId: string) {
    if (!navigation.isFocused()) return;
    const check = answer({ questionId, optionId });
    if (!check) return;
    const params = { checkId: check.id };
    if (check.careLevel === "call") navigation.navigate("Emergency", params);
    // Going back from a Result leads out of the check, not into its last question.
    else
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), { key: check.id, name: "Result", params }],
        }),
      );
  }

  return (
    <Screen label={t("questions.number", { number })} title={t(draft.symptom.name)} scrollKey={number}>
      <ProgressBar value={progress} label={t("questions.progress")} />
      {question && (
        <QuestionView
          question={question}
          disabled={justArrived}
          onAnswer={(optionId) => choose(question.id, optionId)}
        />
      )}
    </Screen>
  );
}
