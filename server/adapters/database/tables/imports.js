/** @typedef {{}} ImportTables */

export {};
