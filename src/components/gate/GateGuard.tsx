import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ScreenVisibilityContext } from '../../context/ScreenVisibilityContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { gateOpened, selectIsGateOpen } from '../../store/sessionSlice';
import { ParentalGate } from './ParentalGate';

interface GateGuardProps {
  children: ReactNode;
}

/**
 * Wraps every grown-up route, so that no way of reaching one avoids the gate. When the gate closes
 * again, the screen is hidden rather than unmounted, which keeps any draft on it.
 */
export function GateGuard({ children }: GateGuardProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isGateOpen = useAppSelector(selectIsGateOpen);
  const isFocused = use(ScreenVisibilityContext);
  const [status, setStatus] = useState<'neverUnlocked' | 'unlocked' | 'relocked'>('neverUnlocked');

  // An unfocused screen keeps its status, so the gate does not flash while the screen animates out.
  if (isFocused && isGateOpen !== (status === 'unlocked')) {
    setStatus(isGateOpen ? 'unlocked' : 'relocked');
  }
  const isUnlocked = status === 'unlocked';

  useEffect(() => {
    if (!isUnlocked) {
      Keyboard.dismiss();
    }
  }, [isUnlocked]);

  return (
    <>
      {status !== 'neverUnlocked' && (
        <ScreenVisibilityContext value={isFocused && isUnlocked}>
          <View style={isUnlocked ? styles.visible : styles.hidden}>{children}</View>
        </ScreenVisibilityContext>
      )}
      {!isUnlocked && (
        <ParentalGate onPass={() => dispatch(gateOpened())} onCancel={() => navigation.goBack()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
