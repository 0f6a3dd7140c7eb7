/** index.html loads the fonts while the script downloads. */
export const useFontsSettled = (): boolean => true;
