import { ErrorBoundary } from '@/shell/error-boundary';

export { AccountLayout as default } from '@/shell/account-layout';

// A boundary around each screen keeps the navigator mounted, so the user can leave a failed screen.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ErrorBoundary };
