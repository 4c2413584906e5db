import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useLanguage, useT } from "../../src/i18n/useT";
import type { District } from "../../src/regions/districts";
import { areaOf, type Area } from "../../src/regions/origin";
import { PROVINCE_NAMES, searchDistricts } from "../../src/regions/searchDistricts";
import { useLargeText } from "../../src/ui/fontScale";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Labelled } from "../ui/Labelled";
import { Inline, Stack } from "../ui/layout";
import { Row } from "../ui/Row";
import { TextField } from "../ui/TextField";

/** Enough for all of Gyeonggi, the province with the most districts. */
const MAX_MATCHES = 50;

/** `shortcuts` are offered until something is typed. */
export function RegionSearch({ onChoose, shortcuts }: { onChoose: (area: Area) => void; shortcuts: ReactNode }) {
  const t = useT();
  const Choices = useLargeText() ? Stack : Inline;
  const [text, setText] = useState("");
  const query = useDeferredValue(text).trim();
  const matches = useMemo(() => searchDistricts(query).slice(0, MAX_MATCHES), [query]);
  return (
    <Stack gap="md">
      <TextField
        label={t("region.field")}
        placeholder={t("region.example")}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        clearButtonMode="always"
        returnKeyType="search"
      />
      {query === "" ? (
        <>
          {shortcuts}
          <Labelled label={t("region.provinces")}>
            <Choices>
              {PROVINCE_NAMES.map((name) => (
                <Button key={name.en} variant="secondary" label={t(name)} onPress={() => setText(t(name))} />
              ))}
            </Choices>
          </Labelled>
        </>
      ) : (
        <Stack>
          {matches.map((district) => (
            <DistrictRow key={district.code} district={district} onPress={() => onChoose(areaOf(district))} />
          ))}
          {matches.length === 0 && (
            <EmptyState icon="search" title={t("region.noMatch")} detail={t("region.noMatchDetail")} />
          )}
        </Stack>
      )}
    </Stack>
  );
}

function DistrictRow({ district, onPress }: { district: District; onPress: () => void }) {
  const t = useT();
  const { nameKo, nameEn, sidoKo, sidoEn, formerNames } = district;
  const formerly = formerNames.length > 0 && t("region.formerly", { names: formerNames.join(", ") });
  const details = useLanguage() === "ko" ? [sidoKo, formerly] : [sidoEn, nameKo, formerly];
  return <Row title={t({ ko: nameKo, en: nameEn })} detail={details.filter(Boolean).join(" · ")} onPress={onPress} />;
}
