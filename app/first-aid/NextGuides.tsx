import { GuideRows } from "../../components/first-aid/GuideRows";
import { Section } from "../../components/ui/layout";
import { guideForAge } from "../../src/first-aid/ageVersions";
import type { Guide, GuideAge } from "../../src/first-aid/guide";
import { useT } from "../../src/i18n/useT";
import { useAppNavigation } from "../navigation/routes";

/** What a bystander may need after a guide, such as CPR after choking, for the same age. */
export function NextGuides({ guide, age }: { guide: Guide; age: GuideAge }) {
  const t = useT();
  const navigation = useAppNavigation();
  if (guide.nextIds.length === 0) return null;

  function open(guideId: string) {
    if (navigation.isFocused()) navigation.push("Guide", { guideId, patient: { age } });
  }

  return (
    <Section title={t("firstAid.next")}>
      <GuideRows guides={guide.nextIds.map((id) => guideForAge(id, age))} onOpen={open} />
    </Section>
  );
}
