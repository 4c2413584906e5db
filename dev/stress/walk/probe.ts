// The walk's eyes, run inside the page. It reads the DOM and storage, and never the app's state.
import { prefixOf } from "../../../src/store/persistence/keys";
import type { Control, Tap, View } from "./view";

const CONTROLS = "button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]";
const HIDDEN = "[aria-hidden=true], [inert], noscript";

const taps: Tap[] = [];
let reported: Element[] = [];

const isShown = (element: Element) => !element.closest(HIDDEN) && element.checkVisibility();
const shown = (selector: string, root: Element = document.body) => [...root.querySelectorAll(selector)].filter(isShown);
const openDialog = () => shown("[aria-modal=true]").at(-1);

function linesIn(element: Element): string[] {
  if (element.matches(HIDDEN)) return [];
  const texts = [...element.childNodes].filter((node) => node instanceof Text);
  const own = [element.ariaLabel ?? "", texts.map(({ data }) => data).join("")].filter(Boolean);
  return [...(own.length > 0 && element.checkVisibility() ? own : []), ...[...element.children].flatMap(linesIn)];
}

function controlOf(element: Element): Control {
  return {
    label: linesIn(element)[0] ?? "",
    role: element.matches("input, textarea") ? "textbox" : (element.role ?? "button"),
    enabled: element.ariaDisabled !== "true",
    checked: (element.ariaChecked ?? element.ariaSelected) === "true",
  };
}

function look(): View {
  return {
    title: shown("h1").at(-1)?.textContent ?? null,
    lines: linesIn(document.body),
    dialog: openDialog()?.ariaLabel ?? null,
    controls: shown(CONTROLS, openDialog()).map(controlOf),
  };
}

function noteTap({ target }: MouseEvent) {
  const element = target instanceof Element && target.closest(CONTROLS);
  if (element) taps.push({ control: controlOf(element), view: look(), atMs: performance.now() });
}

window.addEventListener("click", noteTap, { capture: true });

window.probe = {
  async report() {
    await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
    reported = shown(CONTROLS, openDialog());
    const checkKeys = Object.keys(localStorage).filter((key) => key.startsWith(prefixOf("check")));
    return {
      view: look(),
      taps: taps.splice(0),
      opened: window.phone.handoffs.splice(0).map(({ text }) => text),
      storedChecks: checkKeys.map((key) => String(localStorage.getItem(key))),
    };
  },

  reach(index) {
    const element = reported[index];
    if (!element) return null;
    const exposedCentre = () => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      return element.contains(document.elementFromPoint(x, y)) ? { x, y } : null;
    };
    if (!exposedCentre()) element.scrollIntoView({ block: "center" });
    return exposedCentre();
  },
};
