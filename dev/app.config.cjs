// Native settings come from the root config when the development build is made, so only the values
// that the bundler and the running app read are repeated here.
const { name, slug, scheme, version, orientation, userInterfaceStyle, extra } = require('../app.config.cjs');

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
};
