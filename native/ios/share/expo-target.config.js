/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'share',
  name: 'ShareExtension',
  displayName: config.name,
  deploymentTarget: '16.4',
  entitlements: { ...config.ios.entitlements },
});
