import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconComponent } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getCheckupDue } from '../../../domain/care/checkupDue';
import { getCheckupName } from '../../../domain/care/describe';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import type { CareOverview } from '../../../services/care/loadCareOverview';
import { loadSuggestedSite } from '../../../services/sites/loadSites';
import type { Tone } from '../../../theme/colors';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createStyleHook, useIsLargeText } from '../../../theme/useTheme';

type TileProps = {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  routeName: 'Appointments' | 'Checkups' | 'Labs' | 'InjectionSites';
};

const Tile = ({ icon, tone, title, subtitle, routeName }: TileProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate(routeName)}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
};

type Props = { overview: CareOverview };

export const CareTiles = ({ overview: { upcoming, nextCheckup, lastLabDate } }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNearDate } = useFormatter();
  const today = useToday();
  const { data: siteId } = useServiceQuery(loadSuggestedSite);

  const describeNextCheckup = () => {
    const due = nextCheckup && getCheckupDue(nextCheckup, today);
    if (!nextCheckup || !due || due.status === 'none') return t('care.overview.checkupNone');
    if (due.status === 'later')
      return t('care.overview.checkupNext', { date: formatNearDate(due.date, today) });
    const name = getCheckupName(nextCheckup, t);
    return t(due.status === 'soon' ? 'care.overview.checkupDueSoon' : 'care.overview.checkupDue', { name });
  };

  return (
    <View style={styles.grid}>
      <Tile
        icon={CalendarClock}
        tone="appointment"
        title={t('care.appointments.title')}
        subtitle={
          upcoming.length > 0
            ? t('care.overview.upcomingCount', { count: upcoming.length })
            : t('care.overview.noUpcoming')
        }
        routeName="Appointments"
      />
      <Tile
        icon={ClipboardCheck}
        tone="accent"
        title={t('care.checkups.title')}
        subtitle={describeNextCheckup()}
        routeName="Checkups"
      />
      <Tile
        icon={FlaskConical}
        tone="fertile"
        title={t('care.labs.title')}
        subtitle={
          lastLabDate
            ? t('care.overview.labLast', { date: formatNearDate(lastLabDate, today) })
            : t('care.overview.labNone')
        }
        routeName="Labs"
      />
      <Tile
        icon={MapPin}
        tone="therapy"
        title={t('care.overview.sites')}
        subtitle={
          siteId ? t('sites.next', { site: t(`sites.names.${siteId}`) }) : t('care.overview.sitesNone')
        }
        routeName="InjectionSites"
      />
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  wideTile: { flexBasis: '100%' },
}));
