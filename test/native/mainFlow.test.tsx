import { beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure, fireEvent, fireEventAsync, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createApp } from "../../app/createApp";
import { device } from "../../src/services/device";
import type { Answered } from "../../src/triage/walk";
import { facilityAt, GANGNAM } from "../support/facilities";
import { findPath, pickerSteps } from "../support/findPath";
// Compiled here rather than inside the first test's time limit.
import "../../app/App";

configure({ asyncUtilTimeout: 20_000 });

const NEARBY = [
  facilityAt(1, { id: "Riverside", type: "er", erBedsAvailable: 3 }),
  facilityAt(2, { id: "Hilltop", type: "hospital", departments: ["neurology"] }),
];

function launch() {
  const App = createApp({
    ...device,
    backend: {
      facilitiesNear: async ({ types }) => NEARBY.filter(({ type }) => types.includes(type)),
      suggestSymptoms: async () => [{ symptomId: "chest-pain", confidence: 0.9, reason: "Pain in the chest" }],
    },
    location: {
      permission: async () => "granted",
      requestPermission: async () => "granted",
      locate: async () => ({ ...GANGNAM, accuracyM: 10 }),
    },
  });
  render(<App />);
}

/** A new page ignores taps for a moment, so that a double tap answers one question. */
async function press(name: string) {
  const control = await waitFor(() => {
    const last = screen.queryAllByText(name).at(-1) ?? screen.getByLabelText(name);
    expect(last).toBeEnabled();
    return last;
  });
  await fireEventAsync.press(control);
}

async function answer(path: Answered[]) {
  for (const { option } of path) await press(option.label.en);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  launch();
  await press("I understand");
});

test("typed chest pain leads through a red flag to 119 and the nearest ER", async () => {
  fireEvent.changeText(await screen.findByPlaceholderText(/^e\.g\./), "my chest hurts");
  await press("Search");
  await screen.findByText("Which is closest?");
  await press(pickerSteps("chest-pain").at(-1).en);
  await answer(findPath("chest-pain", ({ redFlag }) => redFlag));

  await press("Call 119 now");
  expect(jest.mocked(Linking.openURL)).toHaveBeenLastCalledWith("tel:119");
  await press("Show nearest emergency rooms");
  expect(await screen.findByText("Riverside")).toBeOnTheScreen();
});

test("a Step Picker check shows a hospital, and is in History after a restart", async () => {
  await press("Choose by body area");
  for (const name of pickerSteps("headache")) await press(name.en);
  await answer(findPath("headache", ({ score, redFlag }) => score === 35 && !redFlag));
  expect(await screen.findByText("Hilltop")).toBeOnTheScreen();

  screen.unmount();
  launch();
  await press("History");
  expect(await screen.findByText("Clear all")).toBeOnTheScreen();
  expect(await screen.findByText("See a doctor today")).toBeOnTheScreen();
});

test("a marker on the Google map opens its facility", async () => {
  await press("Map");
  fireEvent.press(await screen.findByLabelText(/^Riverside, ER/));
  expect(await screen.findByText("Emergency beds")).toBeOnTheScreen();
});
