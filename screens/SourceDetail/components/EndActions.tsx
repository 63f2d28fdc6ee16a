import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/FieldRow';
import { isDeviceType } from '../../../domain/presets/formSetup';
import { useConfirmation, useToast } from '../../../hooks/useOverlay';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { deleteSource } from '../../../services/sources/deleteSource';
import { getSourceName } from '../../../utils/sourceName';
import type { SummaryProps } from '../types';
import { PauseSheet } from './PauseSheet';

export const EndActions = ({
  summary,
  today,
  opensStopSheet,
}: SummaryProps & { opensStopSheet: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { runAction } = useServiceAction();
  const { source, status, phase } = summary;
  // An implant or an IUD ends with its recorded removal.
  const canStop = status !== 'stopped' && status !== 'finished' && !isDeviceType(source.type);
  const canPause = status === 'active' && source.type !== 'pep' && phase.schedule.kind !== 'onDemand';
  const [sheetKind, setSheetKind] = useState<'pause' | 'stop' | null>(
    opensStopSheet && canStop ? 'stop' : null,
  );

  const confirmDeletion = () =>
    runAction(async (services) => {
      const isConfirmed = await requestConfirmation({
        title: t('routine.delete.title', { name: getSourceName(source, t) }),
        message: t(canStop ? 'routine.delete.messageWithStop' : 'routine.delete.message'),
        confirmLabel: t('routine.delete.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteSource(services, source.id);
      navigation.goBack();
      showToast({ message: t('routine.delete.done') });
    });

  return (
    <>
      {canStop && (
        <FieldRow>
          {canPause && (
            <Button
              label={t('routine.pause.pause.title')}
              icon={Pause}
              variant="tonal"
              onPress={() => setSheetKind('pause')}
            />
          )}
          <Button
            label={t('routine.pause.stop.title')}
            icon={CircleStop}
            variant="tonal"
            onPress={() => setSheetKind('stop')}
          />
        </FieldRow>
      )}
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="plain"
        tone="bleeding"
        onPress={confirmDeletion}
      />
      {sheetKind && (
        <PauseSheet kind={sheetKind} summary={summary} today={today} onClose={() => setSheetKind(null)} />
      )}
    </>
  );
};
