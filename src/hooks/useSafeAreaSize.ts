import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

export interface SafeAreaSize {
  width: number;
  height: number;
  isLandscape: boolean;
}

/** The size of the window without the system bars and cut-outs. */
export function useSafeAreaSize(): SafeAreaSize {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return {
    width: frame.width - insets.left - insets.right,
    height: frame.height - insets.top - insets.bottom,
    isLandscape: frame.width > frame.height,
  };
}
