/** @typedef {{}} SandboxTables */

export {};
