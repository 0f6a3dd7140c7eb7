export { CourtForm as default } from '@/features/court/court-form';
