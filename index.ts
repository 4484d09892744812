import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './App';
import { createDeviceServices } from './src/services/device';

// metro.config.js validates the address at build time.
const apiUrl: string = process.env.EXPO_PUBLIC_API_URL ?? '';
const services = createDeviceServices(apiUrl.replace(/\/+$/, ''));

registerRootComponent(() => createElement(App, { services }));
