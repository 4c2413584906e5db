module.exports = { rootDir: "../..", roots: ["<rootDir>/test/release"], testTimeout: 900_000 };
