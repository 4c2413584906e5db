import type { FacilityType } from "../../src/facilities/facility";
import type { IconName } from "../../src/ui/icons";
import type { Tone } from "../../src/ui/tokens";

export const FACILITY_LOOK: Record<FacilityType, { icon: IconName; tone: Tone }> = {
  hospital: { icon: "medkit", tone: "primary" },
  er: { icon: "pulse", tone: "danger" },
  pharmacy: { icon: "bandage", tone: "teal" },
  nightChildClinic: { icon: "moon", tone: "violet" },
  aed: { icon: "flash", tone: "warning" },
};
