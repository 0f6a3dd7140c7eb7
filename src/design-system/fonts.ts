import { useFonts } from 'expo-font';

const FONT_FILES = {
  WantedSansMedium: require('../../public/fonts/WantedSans-Medium.ttf'),
  WantedSansBold: require('../../public/fonts/WantedSans-Bold.ttf'),
  WantedSansExtraBold: require('../../public/fonts/WantedSans-ExtraBold.ttf'),
};

/** Whether text can be drawn. If the fonts fail to load, the system's stand in. */
export function useFontsSettled(): boolean {
  const [hasFonts, error] = useFonts(FONT_FILES);
  return hasFonts || error !== null;
}
