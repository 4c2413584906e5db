import { ROUTES } from "./screens";

const TOPICS = ["Actions", "Screens", "Checks", "Care levels", "Switches", "Seen"] as const;
type Topic = (typeof TOPICS)[number];

export type Coverage = ReturnType<typeof createCoverage>;

/** What the walk did, so that a pass can be told from a walk that went nowhere. */
export function createCoverage() {
  const tallies: Partial<Record<Topic, Record<string, number>>> = {};
  const timesOf = (topic: Topic, name: string) => tallies[topic]?.[name] ?? 0;
  return {
    timesOf,
    count(topic: Topic, name: string) {
      (tallies[topic] ??= {})[name] = timesOf(topic, name) + 1;
    },
    summary(): string {
      const lines = TOPICS.map((topic) => {
        const counts = Object.entries(tallies[topic] ?? {}).map(([name, times]) => `${name} ${times}`);
        return `${topic}: ${counts.sort().join(", ")}`;
      });
      const missed = ROUTES.filter((route) => timesOf("Screens", route) === 0);
      return [...lines, `Screens not reached: ${missed.join(", ") || "none"}`].join("\n");
    },
  };
}
