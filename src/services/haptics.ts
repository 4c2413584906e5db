import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { bestEffort } from "./bestEffort";
import type { Services } from "./services";

export const haptics: Services["haptics"] = {
  alarm: () => bestEffort(notificationAsync(NotificationFeedbackType.Error)),
  beat: () => bestEffort(impactAsync(ImpactFeedbackStyle.Heavy)),
};
