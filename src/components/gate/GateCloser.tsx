import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { gateClosed } from '../../store/sessionSlice';

/** Closes the gate whenever the enclosing child route gains focus. */
export function GateCloser(): null {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(gateClosed());
    }, [dispatch]),
  );
  return null;
}
