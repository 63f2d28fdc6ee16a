import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import {
  deleteQuestion,
  editQuestion,
  reorderQuestion,
  restoreQuestion,
} from '../../services/care/questions';
import { SPACING } from '../../theme/tokens';
import type { Question } from '../../types/care';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { QuestionSheet } from './QuestionSheet';

type Props = { question: Question; index: number; questionCount: number; onClose: () => void };

export const EditQuestionSheet = ({ question, index, questionCount, onClose }: Props) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction } = useServiceAction();

  const moveToIndex = (newIndex: number) =>
    runAction((services) => reorderQuestion(services, question, newIndex));

  const deleteWithUndo = () =>
    runAction(async (services) => {
      await deleteQuestion(services, question.id);
      onClose();
      showToast({
        message: t('care.questions.deleted'),
        onUndo: () => restoreQuestion(services, question, index),
      });
    });

  return (
    <QuestionSheet
      title={t('care.questions.edit')}
      initialText={question.text}
      saveText={(services, text) => editQuestion(services, question.id, text)}
      onClose={onClose}
    >
      <View style={styles.row}>
        <Text variant="secondary" aria-live="polite" style={styles.position}>
          {t('care.questions.position', { number: index + 1, total: questionCount })}
        </Text>
        <IconButton
          label={t('care.questions.moveUp')}
          icon={ArrowUp}
          color="accent"
          backgroundColor="accentTint"
          isDisabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          label={t('care.questions.moveDown')}
          icon={ArrowDown}
          color="accent"
          backgroundColor="accentTint"
          isDisabled={index === questionCount - 1}
          onPress={() => moveToIndex(index + 1)}
        />
        <IconButton
          label={t('care.questions.delete')}
          icon={Trash}
          color="bleeding"
          backgroundColor="bleedingTint"
          onPress={deleteWithUndo}
        />
      </View>
    </QuestionSheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  position: { flex: 1 },
});
