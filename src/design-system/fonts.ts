import type { FontSource } from 'expo-font';

export const FONT_FILES: Record<string, FontSource> = {
  WantedSansMedium: require('@/assets/fonts/WantedSans-Medium.ttf'),
  WantedSansBold: require('@/assets/fonts/WantedSans-Bold.ttf'),
  WantedSansExtraBold: require('@/assets/fonts/WantedSans-ExtraBold.ttf'),
};
