export { CutoffForm as default } from '@/features/settings/cutoff-form';
