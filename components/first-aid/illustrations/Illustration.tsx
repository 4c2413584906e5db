import type { ComponentType } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";
import { ILLUSTRATION_ALT, type ImageKey } from "../../../src/first-aid/illustrations";
import { useT } from "../../../src/i18n/useT";
import { picture } from "../../../src/ui/illustrationTokens";
import { radius } from "../../../src/ui/tokens";
import { AbdominalThrusts } from "./scenes/AbdominalThrusts";
import { AedPads } from "./scenes/AedPads";
import { AutoInjector } from "./scenes/AutoInjector";
import { BackBlows } from "./scenes/BackBlows";
import { CoolBurn } from "./scenes/CoolBurn";
import { CprAdultHands } from "./scenes/CprAdultHands";
import { CprChildHand } from "./scenes/CprChildHand";
import { CprInfantThumbs } from "./scenes/CprInfantThumbs";
import { DirectPressure } from "./scenes/DirectPressure";
import { EyeRinse } from "./scenes/EyeRinse";
import { HeadTilt } from "./scenes/HeadTilt";
import { InfantBackBlows } from "./scenes/InfantBackBlows";
import { InfantChestThrusts } from "./scenes/InfantChestThrusts";
import { Nosebleed } from "./scenes/Nosebleed";
import { RecoveryPosition } from "./scenes/RecoveryPosition";
import { Tourniquet } from "./scenes/Tourniquet";

const SCENES: Record<ImageKey, ComponentType> = {
  "cpr-adult-hands": CprAdultHands,
  "cpr-child-hand": CprChildHand,
  "cpr-infant-thumbs": CprInfantThumbs,
  "aed-pads": AedPads,
  "back-blows": BackBlows,
  "abdominal-thrusts": AbdominalThrusts,
  "infant-back-blows": InfantBackBlows,
  "infant-chest-thrusts": InfantChestThrusts,
  "recovery-position": RecoveryPosition,
  "head-tilt": HeadTilt,
  "direct-pressure": DirectPressure,
  tourniquet: Tourniquet,
  "auto-injector": AutoInjector,
  nosebleed: Nosebleed,
  "cool-burn": CoolBurn,
  "eye-rinse": EyeRinse,
};

export function Illustration({ imageKey }: { imageKey: ImageKey }) {
  const t = useT();
  const Scene = SCENES[imageKey];
  return (
    <View accessible role="img" aria-label={t(ILLUSTRATION_ALT[imageKey])} style={styles.ground}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${picture.width} ${picture.height}`}>
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    width: "100%",
    maxWidth: picture.width,
    aspectRatio: picture.width / picture.height,
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radius.lg,
    backgroundColor: picture.ground,
  },
});
