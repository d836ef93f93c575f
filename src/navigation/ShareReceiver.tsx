import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import type { GameInput } from '../services/GameInputServices';
import { selectPendingShare, shareReceived } from '../store/gameInputSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsGateOpen } from '../store/sessionSlice';
import type { RouteParams } from '../types/navigation';

/** The routes that hold neither an activity nor a draft. */
const INTERRUPTIBLE_ROUTES: ReadonlySet<string> = new Set<keyof RouteParams>([
  'Home',
  'AdventurePath',
  'MiniGames',
  'Closet',
  'ParentHub',
  'WeeklyReport',
  'Level',
  'Profiles',
  'SoundSettings',
  'GameHistory',
]);

/**
 * Stores each share and opens the gated Import screen at the next interruptible route. After a
 * cancelled gate, the share waits until a parent opens the hub.
 */
export function ShareReceiver(): null {
  const { subscribeToShares } = useServices();
  const dispatch = useAppDispatch();
  const navigation = use(NavigationContainerRefContext);
  const pendingShare = useAppSelector(selectPendingShare);
  const isGateOpen = useAppSelector(selectIsGateOpen);
  const presentedShare = useRef<GameInput>(null);

  useEffect(
    () => subscribeToShares((input) => dispatch(shareReceived(input))),
    [subscribeToShares, dispatch],
  );

  useEffect(() => {
    if (!pendingShare || !navigation) {
      return undefined;
    }
    const presentShare = (): void => {
      const routeName = (navigation.isReady() && navigation.getCurrentRoute()?.name) || '';
      const canPresent =
        presentedShare.current === pendingShare
          ? routeName === 'ParentHub' && isGateOpen
          : INTERRUPTIBLE_ROUTES.has(routeName);
      if (canPresent) {
        presentedShare.current = pendingShare;
        navigation.navigate('ImportGame');
      }
    };
    presentShare();
    return navigation.addListener('state', presentShare);
  }, [pendingShare, isGateOpen, navigation]);

  return null;
}
