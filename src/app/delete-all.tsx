export { DeleteAllForm as default } from '@/features/settings/delete-all-form';
