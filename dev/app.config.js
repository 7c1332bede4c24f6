const { name, slug, scheme, userInterfaceStyle, experiments } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/generated/icon.png') },
};
