const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { addCatalogTransformer } = require('../plugins/metro-catalogs');

module.exports = addCatalogTransformer({
  ...getDefaultConfig(__dirname),
  watchFolders: [path.dirname(__dirname)],
});
