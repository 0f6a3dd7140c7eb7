export { OvertimeLogScreen as default } from '@/features/overtime/overtime-log-screen';
