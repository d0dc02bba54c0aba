import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Turnline',
  slug: 'turnline',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/icon.png',
  web: { favicon: '../assets/icon.png' },
};

export default config;
