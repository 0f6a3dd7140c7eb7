export { OvertimeForm as default } from '@/features/overtime/overtime-form';
