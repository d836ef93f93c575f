import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../App';
import { createDeviceServices } from '../src/device/createDeviceServices';
import { createSeededRandom } from '../src/random/random';
import type { Services } from '../src/services/Services';
import { createBrowserGameInputServices } from './browser/createBrowserGameInputServices';
import { createBrowserVoiceCache } from './browser/createBrowserVoiceCache';
import { ignoreAutoplayErrors } from './browser/ignoreAutoplayErrors';
import { applySampleFamily } from './seed/applySampleFamily';

/** The development server runs on the machine that serves the bundle. */
function getApiBaseUrl(bundlerHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHostname}:3000`;
}

function createPhoneServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...createDeviceServices(getApiBaseUrl(hostname)),
    // Expo Go has no share extension, and on iOS expo-sharing throws without one.
    subscribeToShares: () => () => undefined,
  };
}

function createBrowserServices(): Services {
  ignoreAutoplayErrors();
  // Opening the preview with `?seed=<integer>` makes the opponent's moves repeatable.
  const seed = new URLSearchParams(window.location.search).get('seed');
  return {
    ...createDeviceServices(getApiBaseUrl(window.location.hostname)),
    ...createBrowserGameInputServices(),
    random: seed ? createSeededRandom(Number(seed)) : Math.random,
    voiceCache: createBrowserVoiceCache(),
  };
}

const platformServices = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
const services = process.env.EXPO_PUBLIC_SAMPLE_FAMILY
  ? applySampleFamily(platformServices)
  : platformServices;

registerRootComponent(() => <App services={services} />);
