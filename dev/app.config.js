const { name, slug, version, scheme, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
};
