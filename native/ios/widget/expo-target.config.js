const { dark, light } = require('../../../src/ui/palette');

const both = (color) => ({ light: light[color], dark: dark[color] });

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'WidgetExtension',
  displayName: config.name,
  deploymentTarget: '16.4',
  entitlements: { ...config.ios.entitlements },
  colors: { accentInk: both('accent'), card: both('card'), muted: both('muted') },
});
