import type { GuideGroupEntry } from "../guide";
import { lifeSaving } from "./life-saving";

export const GROUPS: GuideGroupEntry[] = [lifeSaving];
