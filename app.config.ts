import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Turnline',
  slug: 'turnline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.turnline' },
  android: {
    package: 'app.turnline',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#C23F30',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#FBF7F1',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#171412' },
      },
    ],
  ],
};

export default config;
