/** @typedef {{}} CommunityTables */

export {};
