export { AppShell as default, CrashScreen as ErrorBoundary } from '@/features/shell/app-shell';

// Gives a directly opened route somewhere to go back to.
export const unstable_settings = { anchor: '(tabs)' };
