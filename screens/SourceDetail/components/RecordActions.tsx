import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceChangeSheet } from '../../../components/doses/DeviceChangeSheet';
import { RecordChangeSheet } from '../../../components/doses/RecordChangeSheet';
import { ListCard } from '../../../components/ListCard';
import { getSourceAppearance } from '../../../components/sources/sourceAppearance';
import { isDeviceType } from '../../../domain/presets/formSetup';
import type { DoseForm } from '../../../types/source';
import { getRhythm, isPackType } from '../../../utils/scheduleShape';
import type { SummaryProps } from '../types';
import { PauseSheet } from './PauseSheet';
import { RestartSheet } from './RestartSheet';

const getRecordTextKey = (form: DoseForm) => {
  if (form === 'ring' || form === 'patch') return 'change';
  return form === 'injection' ? 'injection' : 'dose';
};

/** What can happen outside the schedule: an early or extra change, a new pack, a flexible break. */
export const RecordActions = ({ summary, today }: SummaryProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'record' | 'device' | 'restart' | 'break' | null>(null);
  const { source, status, phase, nextChange } = summary;
  const { type, form } = source;
  const { tone } = getSourceAppearance(source);
  const isActive = status === 'active';
  const isDevice = isDeviceType(type);
  const rhythm = getRhythm(phase.schedule, type);
  const restartTitle = t(type === 'pill' ? 'routine.restart.pack' : 'routine.restart.cycle');
  const sheetProps = { summary, today, onClose: () => setOpenSheet(null) };

  return (
    <>
      {isActive && isDevice && (
        <ListCard
          title={t('routine.record.device.title')}
          subtitle={t('routine.record.device.hint')}
          icon={CalendarCheck}
          tone={tone}
          onPress={() => setOpenSheet('device')}
        />
      )}
      {isActive && !isDevice && nextChange && (
        <ListCard
          title={t(`routine.record.${getRecordTextKey(form)}.title`)}
          subtitle={t(`routine.record.${getRecordTextKey(form)}.hint`)}
          icon={CalendarCheck}
          tone={tone}
          onPress={() => setOpenSheet('record')}
        />
      )}
      {source.enabledSiteIds.length > 0 && (
        <ListCard
          title={t(form === 'patch' ? 'routine.detail.patchSites' : 'routine.detail.injectionSites')}
          subtitle={t('routine.detail.sitesHint')}
          icon={MapPin}
          tone={tone}
          onPress={() => navigation.navigate('InjectionSites', { sourceId: source.id })}
        />
      )}
      {isActive && (rhythm === 'extended' || rhythm === 'continuous') && (
        <ListCard
          title={t('routine.pause.break.title')}
          subtitle={t('routine.pause.break.hint')}
          icon={CalendarRange}
          tone={tone}
          onPress={() => setOpenSheet('break')}
        />
      )}
      {isActive && (isPackType(type) || rhythm === 'sequence') && (
        <ListCard
          title={restartTitle}
          subtitle={t('routine.restart.hint')}
          icon={RotateCcw}
          tone={tone}
          onPress={() => setOpenSheet('restart')}
        />
      )}
      {openSheet === 'record' && <RecordChangeSheet summary={summary} onClose={sheetProps.onClose} />}
      {openSheet === 'device' && <DeviceChangeSheet source={source} onClose={sheetProps.onClose} />}
      {openSheet === 'restart' && <RestartSheet title={restartTitle} {...sheetProps} />}
      {openSheet === 'break' && <PauseSheet kind="break" {...sheetProps} />}
    </>
  );
};
