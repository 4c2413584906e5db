import { range } from "es-toolkit/math";
import { StyleSheet, View } from "react-native";
import { HOLIDAY, type Facility } from "../../src/facilities/facility";
import { spansOn, timetableOf } from "../../src/facilities/hours";
import { koreaDay, koreaMinute } from "../../src/facilities/koreaTime";
import { dayHoursText, dayName, withZone } from "../../src/i18n/facilityText";
import { useT } from "../../src/i18n/useT";
import { color, radius, space, tones } from "../../src/ui/tokens";
import { Card } from "../ui/Card";
import { Labelled } from "../ui/Labelled";
import { Stack } from "../ui/layout";
import { Text } from "../ui/Text";

export function HoursCard({ facility: { type, hours, hoursNote }, now }: { facility: Facility; now: Date }) {
  const t = useT();
  const today = koreaDay(koreaMinute(now));
  const { day } = timetableOf(today);
  const todayLabel = day === HOLIDAY ? t("hours.todayHoliday") : t("hours.today", { day: dayName(t, day) });
  const week = range(1, HOLIDAY + 1).map((weekday) => ({
    label: dayName(t, weekday),
    value: dayHoursText(
      t,
      hours.filter((span) => span.day === weekday),
    ),
  }));
  const sameEveryDay = new Set(week.map(({ value }) => value)).size === 1;
  const lines = sameEveryDay ? week.slice(0, 1).map(({ value }) => ({ label: t("hours.everyDay"), value })) : week;

  return (
    <Card icon="time" title={withZone(t, t(type === "aed" ? "hours.accessTitle" : "hours.title"), now)}>
      {hours.length === 0 ? (
        <Text color={color.muted}>{t("hours.notListed")}</Text>
      ) : (
        <Stack>
          <Line isToday label={todayLabel} value={dayHoursText(t, spansOn(hours, today))} />
          {lines.map((line) => (
            <Line key={line.label} {...line} />
          ))}
        </Stack>
      )}
      {hoursNote !== undefined && (
        <Labelled label={t("hours.note")}>
          <Text selectable>{hoursNote}</Text>
        </Labelled>
      )}
    </Card>
  );
}

function Line({ label, value, isToday }: { label: string; value: string; isToday?: boolean }) {
  const variant = isToday ? "strong" : "detail";
  return (
    <View accessible style={[styles.line, isToday && styles.today]}>
      <Text variant={variant} color={isToday ? color.text : color.muted}>
        {label}
      </Text>
      <Text variant={variant} style={styles.hours}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingHorizontal: space.md,
  },
  today: { paddingVertical: space.sm, borderRadius: radius.md, backgroundColor: tones.primary.surface },
  hours: { fontVariant: ["tabular-nums"] },
});
