const { resolve } = require('node:path');
const { getConfig } = require('expo/config');

// The native project comes from the root. This entry needs only what the app reads while it runs.
const { name, slug, version, platforms, scheme, extra } = getConfig(resolve(__dirname, '../..')).exp;

module.exports = { name, slug, version, platforms, scheme, extra };
