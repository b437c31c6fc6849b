const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.dirname(__dirname), {
  skipPlugins: true,
}).exp;

// Native settings come from the development build, which the root config describes.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
