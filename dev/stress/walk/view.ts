export type Control = { label: string; role: string; enabled: boolean; checked: boolean };

/** What a person can see and reach, scrolling included. Under a dialog, only the dialog's controls count. */
export type View = {
  title: string | null;
  lines: string[];
  dialog: string | null;
  controls: Control[];
};

/** A tap as it landed, which on a moving page is not always where it was aimed. */
export type Tap = { control: Control; view: View; atMs: number };

/** The view now, and what happened since the last report. */
export type Report = { view: View; taps: Tap[]; opened: string[]; storedChecks: string[] };

export type Spot = { x: number; y: number };

declare global {
  interface Window {
    probe: {
      report: () => Promise<Report>;
      /** Scrolls to a control of the last report. Null if it has gone or is covered. */
      reach: (index: number) => Spot | null;
    };
  }
}
