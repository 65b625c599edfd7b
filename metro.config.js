const { getDefaultConfig } = require('expo/metro-config');

const { settingsCacheVersion } = require('./config/metroCache');

const config = getDefaultConfig(__dirname);
config.cacheVersion = settingsCacheVersion;

module.exports = config;
