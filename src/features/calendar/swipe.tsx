export { default as Swipe } from './swipe-track';

/** A phone has the swipe libraries in its bundle. */
export const SwipeDownload = (): null => null;
