const { createBaseConfig } = require('./metro.base.config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!/^https:\/\/\S+$/.test(apiUrl)) {
  throw new Error(
    `A release needs an https:// address in EXPO_PUBLIC_API_URL, but it is "${apiUrl}". ` +
      'Set it in the environment or in .env. For development, run "npm run dev".',
  );
}

const config = createBaseConfig(__dirname);

// Babel inlines the address, and Metro would otherwise reuse the code cached for an earlier one.
config.cacheVersion = apiUrl;

module.exports = config;
