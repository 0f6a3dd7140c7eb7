export { default as MonthPager } from './swipe-pager';
