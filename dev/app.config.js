const { version } = require('../package.json');

module.exports = {
  name: 'Starhop',
  slug: 'starhop-preview',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: require.resolve('../assets/images/icon.png') },
};
