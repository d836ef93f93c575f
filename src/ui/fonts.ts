import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { useFonts } from 'expo-font';

/** Also returns true after a load error, so that the app starts with the system font. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts({ Lexend_400Regular, Lexend_600SemiBold });
  return isLoaded || error !== null;
}
