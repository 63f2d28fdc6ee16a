import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { AddQuestionSheet } from '../../../components/care/AddQuestionSheet';
import { DateTile } from '../../../components/care/DateTile';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { countOpenQuestions, describeDateTime, getAppointmentLabel } from '../../../domain/care/describe';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRetainedState } from '../../../hooks/useRetainedState';
import type { CareOverview } from '../../../services/care/loadCareOverview';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { createStyleHook, useIsLargeText } from '../../../theme/useTheme';
import { getDatePart } from '../../../utils/localDate';

const TILE_SIZE = 52;

type Props = { overview: CareOverview };

export const NextVisitCard = ({ overview: { upcoming, waitingQuestionCount } }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const [isAddingQuestion, setIsAddingQuestion] = useRetainedState('isAddingQuestion', false);

  const [visit] = upcoming;
  const title = visit ? getAppointmentLabel(visit, t) : t('care.overview.noVisitTitle');
  const subtitle = visit
    ? describeDateTime(visit.at, today, t, formatter)
    : t('care.overview.noVisitMessage');
  const count = visit ? countOpenQuestions(visit) : waitingQuestionCount;
  const noQuestionKey = visit?.questions.length ? 'care.questions.allAsked' : 'care.questions.none';

  const tile = visit ? (
    <DateTile date={getDatePart(visit.at)} size={TILE_SIZE} backgroundColor="card" />
  ) : (
    <View style={styles.iconTile}>
      <Icon icon={CalendarPlus} color="appointment" />
    </View>
  );

  return (
    <View style={styles.card}>
      <Touchable
        label={`${title}, ${subtitle}`}
        onPress={() => navigation.navigate('Appointment', { appointmentId: visit?.id })}
        style={styles.visit}
      >
        {!isLargeText && tile}
        <View style={styles.text}>
          <Text variant={isLargeText ? 'cardTitle' : 'section'}>{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        <Icon icon={ChevronRight} color="secondaryText" size="medium" />
      </Touchable>
      <View style={styles.questions}>
        <View style={styles.questionCount}>
          <Icon icon={MessageCircleQuestion} color="appointment" size="medium" />
          <Text variant="label" color="appointment">
            {count > 0 ? t('care.questions.openCount', { count }) : t(noQuestionKey)}
          </Text>
        </View>
        <Button
          label={t('common.add')}
          accessibilityLabel={t('care.questions.add')}
          icon={Plus}
          variant="plain"
          tone="appointment"
          isCompact
          onPress={() => setIsAddingQuestion(true)}
        />
      </View>
      {isAddingQuestion && <AddQuestionSheet onClose={() => setIsAddingQuestion(false)} />}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.appointmentTint,
  },
  visit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.lg },
  iconTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
  questions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  questionCount: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
