export { YearScreen as default } from '@/features/calendar/year-screen';
