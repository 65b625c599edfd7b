const { cpSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { settingsCacheVersion } = require('../../config/metroCache');

const repository = path.resolve(__dirname, '../..');

// Expo serves static files only from inside the project, so this one gets a copy.
cpSync(path.join(repository, 'public'), path.join(__dirname, 'public'), { recursive: true });

const config = getDefaultConfig(__dirname);
config.cacheVersion = settingsCacheVersion;
config.watchFolders = [repository];

module.exports = config;
