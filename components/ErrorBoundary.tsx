import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Log } from '../services/createLog';
import { ErrorState } from './ErrorState';
import { PageTitle } from './PageTitle';
import { Screen } from './Screen';

const CrashScreen = ({ onRetry }: { onRetry: () => void }) => {
  const { t } = useTranslation();
  return (
    <Screen hero={<PageTitle title={t('common.appName')} />}>
      <ErrorState
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        onRetry={onRetry}
      />
    </Screen>
  );
};

type Props = PropsWithChildren<{ log: Log }>;

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.log.record('render.failed', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
