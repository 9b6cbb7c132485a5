/** @typedef {{}} FulfilmentTables */

export {};
