import { GUIDE_AGES, type GuideAge } from "../../src/first-aid/guide";
import { useT } from "../../src/i18n/useT";
import { Segmented } from "../ui/Segmented";

export function AgeSwitch({ age, onChange }: { age: GuideAge; onChange: (age: GuideAge) => void }) {
  const t = useT();
  return (
    <Segmented
      label={t("firstAid.age")}
      options={GUIDE_AGES}
      value={age}
      labelOf={(option) => t(`firstAid.ages.${option}`)}
      onChange={onChange}
    />
  );
}
