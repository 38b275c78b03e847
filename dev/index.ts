import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type * as nativeServicesModule from '../src/services/nativeServices';
import type { Services } from '../src/services/services';
import { injectBrowserStyles } from './browserStyles';
import { ignoreLateLayoutErrors } from './lateLayoutErrors';
import { createBrowserServices } from './services/browserServices';
import { DEV_SERVER_ADDRESS, resolveDevServerOrigin } from './services/devServer';

function createDeviceServices() {
  if (Platform.OS === 'web') return createBrowserServices();

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- native modules fail at import in a browser
  const { createNativeServices }: typeof nativeServicesModule = require('../src/services/nativeServices');
  return createNativeServices();
}

const services: Services = {
  ...createDeviceServices(),
  defaultServerAddress: DEV_SERVER_ADDRESS,
  resolveServerOrigin: resolveDevServerOrigin,
};

if (Platform.OS === 'web') {
  injectBrowserStyles();
  ignoreLateLayoutErrors();
}

registerRootComponent(() => createElement(App, { services }));
