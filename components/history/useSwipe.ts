import { useRecyclingState } from "@shopify/flash-list";
import { clamp } from "es-toolkit/math";
import { useLayoutEffect, useState } from "react";
import { Animated } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { motion } from "../../src/ui/tokens";

/** A finger that has moved less than this sideways is tapping or scrolling. */
const SWIPE_STARTS_AT = 10;

/** Slides a row `reach` points to the left. A list recycles its rows, so a new `itemId` shuts it again. */
export function useSwipe(itemId: string, reach: number) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isOpen, setOpen] = useRecyclingState(false, [itemId]);
  useLayoutEffect(() => () => translateX.setValue(0), [translateX, itemId]);

  function settle(open: boolean) {
    setOpen(open);
    Animated.timing(translateX, { toValue: open ? -reach : 0, duration: motion.fadeMs, useNativeDriver: true }).start();
  }

  const resting = isOpen ? -reach : 0;
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .onUpdate(({ translationX }) => translateX.setValue(clamp(resting + translationX, -reach, 0)))
    .onEnd(({ translationX }) => settle(resting + translationX < -reach / 2));

  return {
    gesture,
    front: { transform: [{ translateX }] },
    // Otherwise it would show as a fringe round the corners of a shut row.
    behind: { opacity: translateX.interpolate({ inputRange: [-reach, 0], outputRange: [1, 0] }) },
    isOpen,
    close: () => settle(false),
  };
}
