import type { facility as english } from "../en/facility";

export const facility: typeof english = {};
