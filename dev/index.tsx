import type { InitialState } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../App';
import { createDeviceServices } from '../src/services/device';
import {
  addPhoneFieldStyles,
  consumeLaunchOptions,
  createBrowserServices,
  reportStoredFontScale,
} from './browser';
import { prepareLaunch } from './launch';
import { StandInApp } from './standIn/StandInApp';

const isBrowser = Platform.OS === 'web';

// The dev API runs on the computer that serves the bundle.
const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = `http://${hostname ?? 'localhost'}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;

const services = isBrowser ? createBrowserServices(apiUrl) : createDeviceServices(apiUrl);
const launchOptions = isBrowser ? consumeLaunchOptions() : null;
if (isBrowser) {
  addPhoneFieldStyles();
  reportStoredFontScale();
}

function registerApp(initialState?: InitialState): void {
  registerRootComponent(() => <App services={services} initialState={initialState} />);
}

if (process.env.EXPO_PUBLIC_DEV_STAND_IN) {
  registerRootComponent(() => <StandInApp deviceServices={services} />);
} else if (launchOptions) {
  void prepareLaunch(services, launchOptions).then(registerApp);
} else {
  registerApp();
}
