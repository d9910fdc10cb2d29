import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { useFonts } from 'expo-font';
import { fontFamilies } from './textVariants';

const FONT_SOURCES = {
  [fontFamilies.regular]: Outfit_400Regular,
  [fontFamilies.medium]: Outfit_500Medium,
  [fontFamilies.semibold]: Outfit_600SemiBold,
  [fontFamilies.bold]: Outfit_700Bold,
};

/**
 * Returns true once loading has settled. After a failure, text uses the system font.
 * The Feather component loads its own bundled font.
 */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
