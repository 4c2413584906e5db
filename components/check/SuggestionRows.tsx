import { findCategory } from "../../src/catalog";
import { useT } from "../../src/i18n/useT";
import type { Suggestion } from "../../src/search/suggestions";
import { tones } from "../../src/ui/tokens";
import { Stack } from "../ui/layout";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

type Props = { suggestions: Suggestion[]; onChoose: (symptomId: string) => void; disabled?: boolean };

export function SuggestionRows({ suggestions, onChoose, disabled }: Props) {
  const t = useT();
  return (
    <Stack>
      {suggestions.map(({ symptom, from, reason }) => {
        const category = findCategory(symptom.categoryId);
        const detail = from === "ai" ? reason : t("suggestions.matched", { words: reason });
        return (
          <Row
            key={symptom.id}
            icon={category?.icon}
            title={t(symptom.name)}
            detail={detail}
            disabled={disabled}
            onPress={() => onChoose(symptom.id)}
          >
            {category && (
              <Text variant="label" color={tones.primary.text}>
                {t(category.name)}
              </Text>
            )}
          </Row>
        );
      })}
    </Stack>
  );
}
