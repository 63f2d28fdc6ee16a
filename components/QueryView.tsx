import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Query } from '../hooks/useServiceQuery';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { ErrorState } from './ErrorState';

const SPINNER_DELAY_MILLISECONDS = 300;

/** Appears after a delay, so a fast load does not flash it. */
export const LoadingIndicator = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />;
};

export const LoadError = ({ onRetry }: { onRetry: () => void }) => {
  const { t } = useTranslation();
  useAnnouncement(t('common.errors.loadTitle'));
  return (
    <ErrorState
      title={t('common.errors.loadTitle')}
      message={t('common.errors.loadMessage')}
      onRetry={onRetry}
    />
  );
};

type Props<Data> = { query: Query<Data>; children: (data: Data) => ReactNode };

/** Shows the loading and error states of `query`, and otherwise its data. */
export const QueryView = <Data,>({ query, children }: Props<Data>) => {
  if (query.hasFailed) return <LoadError onRetry={query.reload} />;
  if (query.data === undefined) return <LoadingIndicator />;
  return children(query.data);
};

const styles = StyleSheet.create({ spinner: { padding: SPACING.xxl } });
