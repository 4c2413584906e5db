import { afterEach, describe, expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Audio from "expo-audio";
import * as KeepAwake from "expo-keep-awake";
import * as Network from "expo-network";
import * as Speech from "expo-speech";
import { AppState, Linking, Text } from "react-native";
import { getLocales } from "react-native-localize";
import MapView from "react-native-maps";
import { device } from "../../src/services/device";
import GoogleMap from "../../src/services/GoogleMap";

jest.mock("expo-device", () => ({ DeviceType: { PHONE: 1, TABLET: 2, DESKTOP: 3 }, deviceType: 1 }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn(), addNetworkStateListener: jest.fn() }));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

jest.useFakeTimers();
afterEach(() => void jest.clearAllMocks());

describe("links", () => {
  test("a call is opened without asking whether it can be, and a refusal reaches the caller", async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No activity"));
    await expect(device.links.open("tel:119")).rejects.toThrow("No activity");
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test.each([
    ["a phone", true, 1],
    ["a tablet", false, 2],
    ["an unknown device", true, null],
  ])("%s has a dialer: %s", (_, hasDialer, deviceType) => {
    Object.assign(jest.requireMock("expo-device"), { deviceType });
    expect(device.links.hasDialer()).toBe(hasDialer);
  });
});

test.each([
  [["ko", "en"], "ko"],
  [["ja", "ko"], "en"],
  [[], "en"],
])("a phone set to %j starts in %s", (codes, language) => {
  jest.mocked(getLocales).mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })));
  expect(device.deviceLanguage()).toBe(language);
});

test("the clock ticks as each minute starts and on returning to the app, until unsubscribed", () => {
  jest.setSystemTime(new Date("2027-01-07T10:00:45Z"));
  const ticks: string[] = [];
  const stop = device.clock.subscribe(() => ticks.push(device.clock.now().toISOString().slice(11, 19)));
  jest.advanceTimersByTime(80_000);
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onAppState("background");
  onAppState("active");
  stop();
  jest.advanceTimersByTime(120_000);
  expect(ticks).toEqual(["10:01:00", "10:02:00", "10:02:05"]);
});

test("the network is assumed up, and a change outranks a slower first reading", async () => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  const onChange = jest.fn();
  device.online.subscribe(onChange);
  expect(device.online.get()).toBe(true);

  const [report] = jest.mocked(Network.addNetworkStateListener).mock.lastCall;
  report({ isConnected: false });
  await jest.runAllTimersAsync();
  expect(device.online.get()).toBe(false);
  expect(onChange).toHaveBeenCalled();
});

test("speaking cuts off what was being said", () => {
  device.speech.say("가슴을 누르세요", "ko");
  expect(Speech.speak).toHaveBeenCalledWith("가슴을 누르세요", expect.objectContaining({ language: "ko" }));
  const order = (spy) => spy.mock.invocationCallOrder[0];
  expect(order(Speech.stop)).toBeLessThan(order(Speech.speak));
});

test("the CPR click plays on silent, beside a call, from its start each time", async () => {
  const player = { seekTo: jest.fn(async () => {}), play: jest.fn() };
  jest.mocked(Audio.createAudioPlayer).mockReturnValue(player);
  await device.sound.prepare();
  device.sound.click();
  device.sound.click();
  await jest.runAllTimersAsync();
  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test("letting one screen sleep leaves another awake", () => {
  device.keepAwake();
  device.keepAwake()();
  const [first, second] = jest.mocked(KeepAwake.activateKeepAwakeAsync).mock.calls;
  expect(first).not.toEqual(second);
  expect(jest.mocked(KeepAwake.deactivateKeepAwake).mock.calls).toEqual([second]);
});

describe("the Google map", () => {
  const viewport = { lat: 37.5, lng: 127, latSpan: 0.1, lngSpan: 0.2 };
  const region = { latitude: 37.5, longitude: 127, latitudeDelta: 0.1, longitudeDelta: 0.2 };
  const marker = { key: "a", lat: 37.5, lng: 127, label: "Riverside", pin: <Text>ER</Text>, onPress: () => {} };
  const props = { viewport, markers: [marker], onMoved: jest.fn() };

  test("makes a move that was asked for before it was ready", () => {
    render(<GoogleMap {...props} />);
    screen.rerender(<GoogleMap {...props} viewport={{ ...viewport, lat: 35 }} />);
    fireEvent(screen.root, "mapReady");
    expect(jest.mocked(MapView.prototype.animateToRegion).mock.calls).toEqual([[{ ...region, latitude: 35 }]]);
  });

  test("reports where it was dragged to", () => {
    render(<GoogleMap {...props} />);
    fireEvent(screen.root, "regionChangeComplete", region);
    expect(props.onMoved).toHaveBeenCalledWith(viewport);
  });

  test("redraws a pin only until it has settled", () => {
    render(<GoogleMap {...props} />);
    expect(screen.getByLabelText("Riverside")).toHaveProp("tracksViewChanges", true);
    act(() => jest.runOnlyPendingTimers());
    expect(screen.getByLabelText("Riverside")).toHaveProp("tracksViewChanges", false);
  });
});
