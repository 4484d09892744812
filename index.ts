import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './App';
import { createDeviceServices } from './src/services/device';

const apiUrl: string = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but it is "${apiUrl}".`);
}

const services = createDeviceServices(apiUrl.replace(/\/+$/, ''));

registerRootComponent(() => createElement(App, { services }));
