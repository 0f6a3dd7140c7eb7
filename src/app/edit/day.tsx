export { DayForm as default } from '@/features/day/day-form';
