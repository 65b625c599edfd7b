const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { settingsCacheVersion } = require('../../config/metroCache');

const config = getDefaultConfig(__dirname);
config.cacheVersion = settingsCacheVersion;
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
