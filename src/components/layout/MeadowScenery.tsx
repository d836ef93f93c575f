import type { ReactElement } from 'react';
import landscapeScenery from '../../assets/art/scenery/game-landscape.webp';
import portraitScenery from '../../assets/art/scenery/home.webp';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import { Scenery } from './Scenery';

/** The background of Home and the other menus, painted for the window's orientation. */
export function MeadowScenery(): ReactElement {
  const { isLandscape } = useSafeAreaSize();
  return <Scenery source={isLandscape ? landscapeScenery : portraitScenery} />;
}
