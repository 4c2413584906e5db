import { LANGUAGES, type Language, type Localized } from "../../src/catalog/localized";
import { useLanguage, useT } from "../../src/i18n/useT";
import { Segmented } from "../ui/Segmented";

/** Each in its own script, for someone who cannot read the other. */
const NAMES: Localized = { ko: "한국어", en: "English" };

export function LanguageSwitch({ onChange }: { onChange: (language: Language) => void }) {
  const t = useT();
  return (
    <Segmented
      label={t("settings.language")}
      options={LANGUAGES}
      value={useLanguage()}
      labelOf={(language) => NAMES[language]}
      onChange={onChange}
    />
  );
}
