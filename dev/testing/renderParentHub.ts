import type { Seed } from '../seed/seedStorage';
import type { FakeServices } from './createFakeServices';
import { renderApp } from './renderApp';
import { openParentHub } from './userActions';

/** Launches the whole app and passes the gate. */
export async function renderParentHub(seeds?: readonly Seed[]): Promise<FakeServices> {
  const services = await renderApp({ seeds });
  await openParentHub();
  return services;
}
