import type { CareLevel } from "../../src/triage/careLevel";
import type { IconName } from "../../src/ui/icons";
import type { Tone } from "../../src/ui/tokens";

export const CARE_LEVEL_LOOK: Record<CareLevel, { icon: IconName; tone: Tone }> = {
  call: { icon: "call", tone: "danger" },
  er: { icon: "pulse", tone: "warning" },
  clinicToday: { icon: "medkit", tone: "primary" },
  pharmacy: { icon: "bandage", tone: "teal" },
  selfCare: { icon: "home", tone: "success" },
};
