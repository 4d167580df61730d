const { getConfig } = require('expo/config');

const { exp: rootConfig } = getConfig(`${__dirname}/..`);
const { name, slug, version, scheme, userInterfaceStyle, backgroundColor, experiments } =
  rootConfig;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  experiments,
  platforms: ['android', 'ios', 'web'],
  web: { favicon: '../assets/images/favicon.png' },
};
