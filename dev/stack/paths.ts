import path from "node:path";

export const inRepository = (...parts: string[]) => path.join(__dirname, "../..", ...parts);
