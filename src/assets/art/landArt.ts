import type { LandNumber } from '../../types/adventure';
import land1 from './scenery/land-1.webp';
import land2 from './scenery/land-2.webp';
import land3 from './scenery/land-3.webp';
import land4 from './scenery/land-4.webp';
import land5 from './scenery/land-5.webp';

export const LAND_ART: Record<LandNumber, number> = {
  1: land1,
  2: land2,
  3: land3,
  4: land4,
  5: land5,
};
