import { StyleSheet, View } from "react-native";
import { EMERGENCY_NUMBER } from "../../src/emergency/numbers";
import { color, radius, shadow, size, space, tones } from "../../src/ui/tokens";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function CallButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={`${label} ${EMERGENCY_NUMBER}`} onPress={() => onPress()} style={styles.button}>
      <View style={styles.ring}>
        <View style={styles.disc}>
          <Icon name="call" color={color.onSolid} size="xl" />
          <Text variant="title" color={color.onSolid} maxScale={1} centered style={styles.number}>
            {EMERGENCY_NUMBER}
          </Text>
        </View>
      </View>
      <Text variant="heading" centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", gap: space.sm },
  // Full width, since it is first measured before the font has loaded.
  number: { alignSelf: "stretch" },
  ring: {
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: space.xs,
    borderColor: tones.danger.solid,
    backgroundColor: color.surface,
    boxShadow: shadow.raised,
  },
  disc: {
    width: size.callButton,
    height: size.callButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: tones.danger.solid,
  },
});
