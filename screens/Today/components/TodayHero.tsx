import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { NextAppointmentNotice } from '../../../components/care/NextAppointmentNotice';
import { CycleNotices } from '../../../components/cycle/CycleNotices';
import { RingPager } from '../../../components/ring/RingPager';
import { RING_SIZE } from '../../../domain/ring/geometry';
import { listRings } from '../../../domain/ring/listRings';
import { useHotFlashCounter } from '../../../hooks/useHotFlashCounter';
import type { TodayData } from '../../../services/today/loadToday';

const AddHotFlashButton = () => {
  const { t } = useTranslation();
  const { addHotFlash } = useHotFlashCounter();
  return (
    <Button isCompact icon={Plus} tone="change" label={t('today.ring.addHotFlash')} onPress={addHotFlash} />
  );
};

/** Keeps the ring's space while `data` loads. */
export const TodayHero = ({ data }: { data: TodayData | undefined }) => {
  if (!data) return <View style={styles.placeholder} />;
  return (
    <>
      <RingPager
        rings={listRings(data)}
        renderAction={(ring) => ring.kind === 'hotFlashes' && <AddHotFlashButton />}
      />
      <CycleNotices />
      <NextAppointmentNotice />
    </>
  );
};

const styles = StyleSheet.create({ placeholder: { height: RING_SIZE } });
