import { CrashPage } from '@/pages/CrashPage';

export { AppShell as default } from '@/shell/AppShell';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashPage };
