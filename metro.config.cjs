const { getDefaultConfig } = require('expo/metro-config');
const { resolveRequest } = require('./scripts/web/resolver.cjs');

const config = getDefaultConfig(__dirname);

module.exports = { ...config, resolver: { ...config.resolver, resolveRequest } };
