/** What the dev page needs to know about this run. */
export type Setup = {
  appUrl: string;
  functionsUrl: string;
  /** Null when a real model answers. */
  modelControlUrl: string | null;
  facilities: "samples" | "recorded" | "live";
};
