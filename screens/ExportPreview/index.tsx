import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ShareButton } from './components/ShareButton';
import { useReport } from './useReport';

export const ExportPreviewScreen = ({ route }: ScreenProps<'ExportPreview'>) => {
  const { t } = useTranslation();
  const { HtmlPreview } = useServices();
  const { state, retry } = useReport(route.params);
  const header = <StackHeader title={t('care.export.preview')} />;

  if (state.status === 'ready') {
    return (
      <Screen header={header} isScrollable={false} footer={<ShareButton report={state.report} />}>
        <View style={styles.page}>
          <HtmlPreview html={state.report.html} label={t('care.export.previewLabel')} />
        </View>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {state.status === 'building' ? (
        <Card>
          <ProgressBar label={t('care.export.preparing')} fraction={state.fraction} />
        </Card>
      ) : (
        <ErrorState
          title={t('care.export.buildFailedTitle')}
          message={t('care.export.buildFailedMessage')}
          onRetry={retry}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, margin: SPACING.lg, marginBottom: 0, overflow: 'hidden', borderRadius: RADIUS.tile },
});
