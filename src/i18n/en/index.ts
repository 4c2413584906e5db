import { check } from "./check";
import { emergency } from "./emergency";
import { facility } from "./facility";
import { general } from "./general";

export const en = { ...general, ...check, ...emergency, ...facility };
