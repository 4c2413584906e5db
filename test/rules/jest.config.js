module.exports = { rootDir: "../..", roots: ["<rootDir>/test/rules"], testTimeout: 60_000 };
