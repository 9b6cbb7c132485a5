const { getDefaultConfig } = require('expo/metro-config');
const { resolveForWebsite } = require('./scripts/web/resolver.cjs');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web'
    ? resolveForWebsite(context, name)
    : context.resolveRequest(context, name, platform);

module.exports = config;
