import { chunk } from "es-toolkit/array";
import { StyleSheet } from "react-native";
import type { IconName } from "../../src/ui/icons";
import { space, type Tone } from "../../src/ui/tokens";
import { cardSurface } from "./Card";
import { IconTile } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { Columns, Stack } from "./layout";

type Tile = { title: string; icon: IconName; tone?: Tone; onPress: () => void };

/** Large buttons, two to a line. */
export function Tiles({ tiles, disabled }: { tiles: Tile[]; disabled?: boolean }) {
  return (
    <Stack>
      {chunk(tiles, 2).map((line, index) => (
        <Columns key={index}>
          {line.map(({ title, icon, tone, onPress }) => (
            <Touchable key={title} onPress={onPress} disabled={disabled} style={styles.tile}>
              <IconTile name={icon} tone={tone} />
              <Text variant="strong" centered>
                {title}
              </Text>
            </Touchable>
          ))}
        </Columns>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...cardSurface,
    flexGrow: 1,
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
});
