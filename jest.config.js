/** Packages published only as ES modules, which Jest has to transform. */
const ES_MODULES = "kdbush|geokdbush|tinyqueue|supercluster|p-[a-z]+|is-network-error|@hyunbinseo";

module.exports = {
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/{unit,data,functions}/**/*.test.ts"],
      transform: { "\\.m?[jt]sx?$": "babel-jest" },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
    },
  ],
};
