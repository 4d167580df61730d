const { getConfig } = require('expo/config');

const { name, slug, version, scheme, userInterfaceStyle, backgroundColor } = getConfig(
  `${__dirname}/..`,
).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['android', 'ios', 'web'],
  web: { favicon: '../assets/images/favicon.png' },
};
