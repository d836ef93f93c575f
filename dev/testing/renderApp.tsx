import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { DEFAULT_NOW } from '../seed/builders';
import { seedProfile, seedStorage, type Seed } from '../seed/seedStorage';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { advanceTime } from './userActions';

interface RenderAppOptions {
  /** The profile "Mo" by default; pass `[]` for a first launch. */
  seeds?: readonly Seed[];
  services?: FakeServices;
  now?: Date;
}

async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await advanceTime(200);
}

/** Launches the whole app on fake services and fake timers. */
export async function renderApp({
  seeds = [seedProfile()],
  services = createFakeServices(),
  now = DEFAULT_NOW,
}: RenderAppOptions = {}): Promise<FakeServices> {
  jest.useFakeTimers({ now });
  if (seeds.length > 0) {
    await seedStorage(services, seeds);
  }
  await launchApp(services);
  return services;
}

/** Kills the app without warning, and launches it again on the same storage. */
export async function relaunchApp(services: FakeServices): Promise<void> {
  screen.unmount();
  jest.clearAllTimers();
  await launchApp(services);
}
