export { default as MonthPager } from './swipe-pager';

/** A phone has the swipe libraries in its bundle. */
export const SwipeDownload = (): null => null;
