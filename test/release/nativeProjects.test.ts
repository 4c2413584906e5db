import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "@jest/globals";
import { inRepository } from "../../dev/stack/paths";
import { expo, sampleSettings } from "./expo";

const copy = mkdtempSync(path.join(tmpdir(), "barogil-prebuild-"));
const settings = sampleSettings(copy);
const read = (file: string) => readFileSync(path.join(copy, file), "utf8");
const found = (pattern: RegExp, text: string) => [...text.matchAll(pattern)].map(([, match]) => match);

beforeAll(() => {
  for (const file of ["package.json", "app.config.ts", "assets"]) {
    cpSync(inRepository(file), path.join(copy, file), { recursive: true });
  }
  symlinkSync(inRepository("node_modules"), path.join(copy, "node_modules"), "junction");
  expo(["prebuild", "--no-install"], copy, settings);
});

afterAll(() => rmSync(copy, { recursive: true }));

test.each(Object.keys(settings))("a build without %s fails and names it", (name) => {
  expect(() => expo(["config"], copy, { ...settings, [name]: "" })).toThrow(name);
});

describe("the Android project", () => {
  const manifest = () => read("android/app/src/main/AndroidManifest.xml");

  test("has backup off", () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test("asks only for the permissions the app uses", () => {
    expect(
      found(/<uses-permission android:name="[\w.]*\.(\w+)"(?![^>]*tools:node="remove")/g, manifest()).sort(),
    ).toEqual(["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION", "INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
  });

  test("removes the storage and overlay permissions that libraries add", () => {
    expect(found(/permission\.(\w+)"[^>]*tools:node="remove"/g, manifest()).sort()).toEqual([
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("has the Maps key and the Korean name", () => {
    expect(manifest()).toContain(settings.GOOGLE_MAPS_ANDROID_KEY);
    expect(read("android/app/src/main/res/values-b+ko/strings.xml")).toContain("바로길");
  });
});

describe("the iOS project", () => {
  const info = () => read("ios/Barogil/Info.plist");

  test("keeps storage out of backups", () => {
    expect(info()).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  test("asks only for location while in use, and runs nothing in the background", () => {
    expect(found(/<key>NS(\w+)UsageDescription/g, info())).toEqual(["LocalNetwork", "LocationWhenInUse"]);
    // The local network is for a development build to find Metro.
    expect(read("ios/Barogil.xcodeproj/project.pbxproj")).toContain("Strip Local Network Keys for Release");
    expect(info()).not.toContain("UIBackgroundModes");
  });

  test("sets App Check up before Firebase starts", () => {
    expect(
      found(/(RNFBAppCheckModule\.sharedInstance|FirebaseApp\.configure)\(\)/g, read("ios/Barogil/AppDelegate.swift")),
    ).toEqual(["RNFBAppCheckModule.sharedInstance", "FirebaseApp.configure"]);
    expect(read("ios/Barogil/Barogil.entitlements")).toMatch(/appattest-environment<\/key>\s*<string>production/);
  });

  test("has the Maps key, and its name and permission text in Korean", () => {
    expect(read("ios/Barogil/AppDelegate.swift")).toContain(settings.GOOGLE_MAPS_IOS_KEY);
    expect(read("ios/Barogil/Supporting/ko.lproj/InfoPlist.strings")).toMatch(/바로길[^]*위치/);
  });
});
