export { CourtScreen as default } from '@/features/court/court-screen';
