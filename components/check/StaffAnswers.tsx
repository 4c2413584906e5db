import { partition } from "es-toolkit/array";
import { View } from "react-native";
import type { Localized } from "../../src/catalog/localized";
import { inBothLanguages } from "../../src/i18n/translate";
import type { Answered } from "../../src/triage/walk";
import { color } from "../../src/ui/tokens";
import { Card } from "../ui/Card";
import { Stack } from "../ui/layout";
import { Text } from "../ui/Text";
import { Bilingual, bilingualLabel } from "./Bilingual";

export function StaffAnswers({ answered }: { answered: Answered[] }) {
  // "None of these" tells staff nothing, so its signs are listed, each marked in case the card is skimmed.
  const [denials, answers] = partition(answered, ({ question, option }) => question.listsSigns && option.id === "none");
  const denied = denials.flatMap(({ question }) => question.options.flatMap(({ finding }) => finding ?? []));
  return (
    <>
      {answers.length > 0 && (
        <Card title={bilingualLabel("staff.answers")} icon="list">
          {answers.map(({ question, option }) => (
            <Stack key={question.id} gap="xs">
              <SmallPrint text={question.text} />
              <Bilingual text={option.label} />
            </Stack>
          ))}
        </Card>
      )}
      {denied.length > 0 && (
        <Card tone="neutral" title={bilingualLabel("staff.denied")} icon="close-circle">
          {denied.map((sign, index) => (
            <SmallPrint key={index} text={inBothLanguages((t) => t("staff.deniedSign", { sign: t(sign) }))} />
          ))}
        </Card>
      )}
    </>
  );
}

function SmallPrint({ text }: { text: Localized }) {
  return (
    <View>
      <Text variant="detail">{text.ko}</Text>
      <Text variant="detail" color={color.muted}>
        {text.en}
      </Text>
    </View>
  );
}
