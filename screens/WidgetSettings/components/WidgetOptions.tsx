import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { useServices } from '../../../hooks/useServices';
import type { WidgetOverview } from '../../../services/widgets/loadWidgetOverview';
import { updateWidgetSettings } from '../../../services/widgets/updateWidgetSettings';
import { SPACING } from '../../../theme/tokens';
import type { WidgetSettings } from '../../../types/widget';
import { StepList } from '../../../components/StepList';
import { StyleOption } from './StyleOption';

const STYLES = ['discreet', 'detailed'] as const;
const STEP_KEYS = ['first', 'second', 'third'] as const;

export const WidgetOptions = ({ settings, previews }: WidgetOverview) => {
  const { t } = useTranslation();
  const { platform } = useServices().widgetHost;
  const { runAction } = useServiceAction();
  const update = (changes: Partial<WidgetSettings>) =>
    runAction((services) => updateWidgetSettings(services, changes));

  return (
    <>
      <Card>
        <SwitchRow
          label={t(`widgets.settings.widgets.${platform}.label`)}
          hint={t(`widgets.settings.widgets.${platform}.hint`)}
          value={settings.areWidgetsEnabled}
          onChange={(areWidgetsEnabled) => update({ areWidgetsEnabled })}
        />
        <SwitchRow
          label={t(`widgets.settings.watch.${platform}.label`)}
          hint={t(`widgets.settings.watch.${platform}.hint`)}
          value={settings.isWatchEnabled}
          onChange={(isWatchEnabled) => update({ isWatchEnabled })}
        />
      </Card>
      <Hint text={t(`widgets.settings.storage.${platform}`)} />

      <SectionHeader title={t('widgets.settings.style')} />
      <View role="radiogroup" aria-label={t('widgets.settings.style')} style={styles.options}>
        {STYLES.map((style) => (
          <StyleOption
            key={style}
            style={style}
            preview={previews[style]}
            isSelected={settings.style === style}
            onSelect={() => update({ style })}
          />
        ))}
      </View>

      <SectionHeader title={t('widgets.settings.setup')} />
      <StepList
        title={t('widgets.settings.addWidget')}
        steps={STEP_KEYS.map((key) => t(`widgets.settings.addWidgetSteps.${platform}.${key}`))}
      />
      <StepList
        title={t('widgets.settings.addWatch')}
        steps={STEP_KEYS.map((key) => t(`widgets.settings.addWatchSteps.${platform}.${key}`))}
      />
    </>
  );
};

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
