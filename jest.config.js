/** Packages published only as ES modules, which Jest has to transform. */
const ES_MODULES = "kdbush|supercluster|p-[a-z]+|is-network-error|@hyunbinseo";
/** Those that give a phone ES modules or uncompiled source. */
const PHONE_MODULES =
  "(jest-|@)?(react-native|expo)[a-z-]*|@react-navigation|@reduxjs|react-redux|immer|i18n-js|make-plural|react-error-boundary|@shopify|@?firebase|standard-navigation";

function phone(platform) {
  // Metro runs `import()` itself, but Jest needs it compiled.
  const babel = [
    "babel-jest",
    { caller: { name: "metro", bundler: "jest", platform }, plugins: ["@babel/plugin-transform-dynamic-import"] },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/native/**/*.test.{ts,tsx}"],
    transform: { "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULES}|${PHONE_MODULES})/)`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/{unit,data,functions}/**/*.test.ts"],
      transform: { "\\.m?[jt]sx?$": "babel-jest" },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
    },
    phone("ios"),
    phone("android"),
  ],
};
