import { beforeEach, expect, jest, test } from "@jest/globals";
import { getToken } from "@react-native-firebase/app-check";
import { backend } from "../../src/services/deployedBackend";

jest.mock("@react-native-firebase/app", () => ({
  getApp: () => ({ options: { projectId: "demo-barogil", appId: "demo-app", apiKey: "demo-key" } }),
}));
jest.mock("@react-native-firebase/app-check", () => ({
  initializeAppCheck: jest.fn(),
  ReactNativeFirebaseAppCheckProvider: jest.fn(),
  getToken: jest.fn(),
}));

const fetch = jest.fn(async () => ({ status: 200, json: async () => ({ result: ["reply"] }) }));
Object.assign(globalThis, { fetch });

jest.useFakeTimers();
// Lets the previous test's token expire.
beforeEach(() => jest.advanceTimersByTimeAsync(120_000));

test("a call goes to Seoul with the phone's attestation, and carries the text alone", async () => {
  jest.mocked(getToken).mockResolvedValue({ token: "e30.e30.first" });
  expect(await backend.suggestSymptoms({ text: "headache" })).toEqual(["reply"]);

  const [url, { body, headers }] = fetch.mock.lastCall;
  expect(url).toBe("https://asia-northeast3-demo-barogil.cloudfunctions.net/suggestSymptoms");
  expect(JSON.parse(body)).toEqual({ data: { text: "headache" } });
  expect(headers).toEqual({ "Content-Type": "application/json", "X-Firebase-AppCheck": "e30.e30.first" });
});

test("an attestation that never ends does not hold up the retry", async () => {
  jest.mocked(getToken).mockReturnValue(new Promise(() => {}));
  void backend.suggestSymptoms({ text: "headache" });
  await jest.advanceTimersByTimeAsync(15_000);

  jest.mocked(getToken).mockResolvedValue({ token: "e30.e30.second" });
  await backend.suggestSymptoms({ text: "headache" });
  expect(fetch.mock.lastCall[1].headers["X-Firebase-AppCheck"]).toBe("e30.e30.second");
});
