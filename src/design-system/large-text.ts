import { useWindowDimensions } from 'react-native';

/** From this font scale on, a month no longer fits a grid, nor a label beside its field or bar. */
const LARGE_TEXT_SCALE = 1.4;

export const useLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
