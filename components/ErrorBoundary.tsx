import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Log } from '../services/createLog';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PageTitle } from './PageTitle';
import { Screen } from './Screen';

const CrashScreen = ({ onRetry }: { onRetry: () => void }) => {
  const { t } = useTranslation();
  return (
    <Screen hero={<PageTitle title={t('common.appName')} />}>
      <EmptyState
        icon={CircleAlert}
        tone="change"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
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
