export { SetupWizard as default } from '@/features/setup/setup-wizard';
