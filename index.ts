import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { parseBaseUrl } from './src/api/parseBaseUrl';
import { createDeviceServices } from './src/device/createDeviceServices';

const services = createDeviceServices(parseBaseUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
