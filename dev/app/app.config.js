require('tsx/cjs');

const { name, slug, version, scheme, platforms, userInterfaceStyle, extra } =
  require('../../app.config.ts').appConfig;

const web = { favicon: require.resolve('../../assets/favicon.png') };

// Only what a bundle reads: the native project is always built from the root's config.
module.exports = { name, slug, version, scheme, platforms, userInterfaceStyle, web, extra };
