/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Each uploaded photo lands there, and would make the app flash its refresh badge.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.data[\\/]/].flat();

module.exports = config;
