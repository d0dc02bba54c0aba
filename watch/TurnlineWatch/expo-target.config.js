/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'TurnlineWatch',
  displayName: 'Turnline',
  bundleIdentifier: '.watch',
  icon: '../../assets/watch-icon.png',
  deploymentTarget: '10.0',
  colors: { $accent: '#FF8A76' },
  frameworks: ['AVFoundation', 'CoreLocation', 'CoreMotion', 'HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
