import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { t } from '../../i18n/i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Page title={t('common.appName')}>
      <EmptyState icon="alert-triangle" title={t('common.crashed')} hint={t('common.crashedHint')}>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
}

/** Keeps a crash to its own screen, with a way back. */
export const CrashGuard = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);
