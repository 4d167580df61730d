// Metro's hot-reload server calls this method, which Node 20 lacks.
require('promise.withresolvers/auto');

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
