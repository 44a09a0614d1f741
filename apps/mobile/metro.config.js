const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');
module.exports = config;
