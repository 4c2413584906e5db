import { beforeEach, expect, jest, test } from "@jest/globals";
import * as ExpoLocation from "expo-location";
import { location } from "../../src/services/location";

jest.mock("expo-location");

const phone = jest.mocked(ExpoLocation);
const fixAt = (latitude: number, accuracy = 20) => ({ coords: { latitude, longitude: 127, accuracy } });

/** A remembered fix, handed over only when it meets the limits asked for. */
function remember(ageMs: number, accuracy: number) {
  phone.getLastKnownPositionAsync.mockImplementation(async ({ maxAge, requiredAccuracy = Infinity }) =>
    ageMs <= maxAge && accuracy <= requiredAccuracy ? fixAt(35, accuracy) : null,
  );
}

beforeEach(() => {
  phone.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  phone.getLastKnownPositionAsync.mockResolvedValue(null);
  phone.getCurrentPositionAsync.mockResolvedValue(fixAt(37));
});

test("a recent fix is used", async () => {
  remember(30_000, 50);
  expect(await location.locate()).toEqual({ lat: 35, lng: 127, accuracyM: 50 });
});

test.each([
  ["an old", 300_000, 50],
  ["a rough", 30_000, 2_000],
])("%s fix gives way to a fresh one", async (_, ageMs, accuracy) => {
  remember(ageMs, accuracy);
  expect(await location.locate()).toMatchObject({ lat: 37 });
});

test.each([{ android: { accuracy: "coarse" } }, { ios: { accuracy: "reduced" } }])(
  "a rough fix is used with %j",
  async (grant) => {
    phone.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", ...grant });
    remember(300_000, 2_000);
    expect(await location.locate()).toMatchObject({ lat: 35, accuracyM: 2_000 });
  },
);

test("satellites answer when the network's fix never comes", async () => {
  phone.getCurrentPositionAsync.mockImplementation(async ({ accuracy }) =>
    accuracy === ExpoLocation.Accuracy.High ? fixAt(38) : new Promise(() => {}),
  );
  expect(await location.locate()).toMatchObject({ lat: 38 });
});

test("locating rejects when location is off", async () => {
  phone.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  await expect(location.locate()).rejects.toThrow();
});

test("a refusal that can be asked about again is, once a launch", async () => {
  phone.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });
  expect(await location.permission()).toBe("denied");

  phone.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
  phone.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
  expect(await location.permission()).toBe("undetermined");
  expect(await location.requestPermission()).toBe("denied");
  expect(await location.permission()).toBe("denied");
});
