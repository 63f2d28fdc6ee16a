import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useServiceAction } from '../../hooks/useServiceAction';
import { setQuestionAsked } from '../../services/care/questions';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import type { Question } from '../../types/care';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { EditQuestionSheet } from './EditQuestionSheet';

type RowProps = { question: Question; hasDivider: boolean; onEdit: () => void };

const QuestionRow = ({ question: { id, text, isAsked }, hasDivider, onEdit }: RowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { runAction } = useServiceAction();
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <Touchable
        label={text}
        role="checkbox"
        aria-checked={isAsked}
        onPress={() => runAction((services) => setQuestionAsked(services, id, !isAsked))}
        style={styles.checkbox}
      >
        <Icon icon={isAsked ? CircleCheck : Circle} color={isAsked ? 'accent' : 'controlOutline'} />
        <Text color={isAsked ? 'secondaryText' : 'text'}>{text}</Text>
      </Touchable>
      <IconButton
        label={t('care.questions.editItem', { text })}
        icon={Ellipsis}
        color="secondaryText"
        onPress={onEdit}
      />
    </View>
  );
};

type Props = { questions: Question[] };

/** A checklist whose items can be edited, reordered and deleted. */
export const QuestionList = ({ questions }: Props) => {
  const styles = useStyles();
  const [editedId, setEditedId] = useRetainedState<string | null>('editedQuestionId', null);
  const editedIndex = questions.findIndex(({ id }) => id === editedId);
  const editedQuestion = questions[editedIndex];

  return (
    <View style={styles.card}>
      {questions.map((question, index) => (
        <QuestionRow
          key={question.id}
          question={question}
          hasDivider={index > 0}
          onEdit={() => setEditedId(question.id)}
        />
      ))}
      {editedQuestion && (
        <EditQuestionSheet
          question={editedQuestion}
          index={editedIndex}
          questionCount={questions.length}
          onClose={() => setEditedId(null)}
        />
      )}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  card: { paddingLeft: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  checkbox: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
}));
