import { useTranslation } from 'react-i18next';
import { CHECKUP_ICONS } from '../../components/care/checkupIcons';
import { FloatingButton } from '../../components/FloatingButton';
import { Hint } from '../../components/Hint';
import { ListCard } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { loadCheckupSeries } from '../../services/care/checkups';
import { CHECKUP_TYPES, type CheckupSeries } from '../../types/care';
import { CheckupCard } from './components/CheckupCard';

const listUntrackedTypes = (allSeries: CheckupSeries[]) =>
  CHECKUP_TYPES.filter((type) => type === 'other' || !allSeries.some((series) => series.type === type));

export const CheckupsScreen = ({ navigation }: ScreenProps<'Checkups'>) => {
  const { t } = useTranslation();
  const query = useServiceQuery(loadCheckupSeries);
  const hasSeries = Boolean(query.data?.length);

  return (
    <Screen
      header={<StackHeader title={t('care.checkups.title')} />}
      floatingButton={
        hasSeries && (
          <FloatingButton label={t('care.checkups.add')} onPress={() => navigation.navigate('CheckupForm')} />
        )
      }
    >
      <QueryView query={query}>
        {(allSeries) => (
          <>
            {hasSeries && <SectionHeader title={t('care.checkups.tracked')} />}
            {allSeries.map((series) => (
              <CheckupCard key={series.latest.id} series={series} />
            ))}
            <SectionHeader title={t('care.checkups.untracked')} />
            {!hasSeries && <Hint text={t('care.checkups.intro')} />}
            {listUntrackedTypes(allSeries).map((type) => (
              <ListCard
                key={type}
                icon={CHECKUP_ICONS[type]}
                title={t(`care.checkups.types.${type}`)}
                onPress={() => navigation.navigate('CheckupForm', { type })}
              />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
};
