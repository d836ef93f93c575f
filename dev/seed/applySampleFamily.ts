import type { Services } from '../../src/services/Services';

export function applySampleFamily(services: Services): Services {
  return services;
}
