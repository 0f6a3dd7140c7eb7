export { CategoryForm as default } from '@/features/settings/category-form';
