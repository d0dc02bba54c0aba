import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

// app.config.ts refuses a release build without the address.
const services = createDeviceServices(process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? '');

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
