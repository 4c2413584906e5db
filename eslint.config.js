const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const DOMAIN = ["catalog", "contracts", "emergency", "facilities", "first-aid", "regions", "search", "triage"];
const FRAMEWORKS = "^(@?(react|expo|redux|firebase))";

const banned = (...patterns) => ({ "@typescript-eslint/no-restricted-imports": ["error", { patterns }] });

module.exports = defineConfig([
  globalIgnores(["**/.expo", "**/dist", "android", "ios", "functions/lib", "reports", "test-results"]),
  expo,
  {
    rules: {
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            {
              target: ["index.ts", "app", "components", "src", "functions"],
              from: ["dev", "test"],
              message: "Stand-ins are handed in by a dev or test entry point.",
            },
            { target: ["components", "src", "functions"], from: "app", message: "Imports run app → components → src." },
            { target: ["src", "functions"], from: "components", message: "Imports run app → components → src." },
            { target: ["app", "components", "src"], from: "functions", message: "Shared code belongs in src." },
            {
              target: "functions",
              from: "src",
              except: DOMAIN.map((folder) => `./${folder}`),
              message: "The functions use only the domain folders.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      "no-warning-comments": "error",
    },
  },
  {
    files: ["index.ts", "{app,components,src}/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...["__DEV__", "process"].map((name) => ({ name, message: "An entry point chooses services; no flag does." })),
      ],
    },
  },
  {
    files: ["components/**/*.{ts,tsx}"],
    rules: banned({
      regex: "/src/(store|services|hooks)/|^(react-redux|@reduxjs/|@react-navigation/)",
      allowTypeImports: true,
      message: "Components take props and call back. They know nothing of the store, services or navigation.",
    }),
  },
  {
    files: [`src/{${DOMAIN}}/**/*.{ts,tsx}`],
    rules: banned(
      { regex: FRAMEWORKS, message: "Domain folders import no React, Expo, Redux or Firebase." },
      {
        regex: "/(store|hooks|services|ui)/",
        allowTypeImports: true,
        message: "Domain folders take only types from here.",
      },
    ),
  },
  {
    // These run in Node, where Metro's limits on `process.env` do not hold. Playwright's fixtures need `{}`.
    files: ["{dev,test,functions}/**/*.ts"],
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
