import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLockState } from '../../hooks/useLockState';
import { StackHeader } from '../StackHeader';
import { PinCheck } from './PinCheck';

const PinRequest = ({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) => {
  const { t } = useTranslation();
  const cancelRequest = () => onAnswer(false);
  useBackHandler(true, cancelRequest);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-label={t('lock.confirmWithPin')}
      onAccessibilityEscape={cancelRequest}
      style={StyleSheet.absoluteFill}
    >
      <PinCheck
        title={t('lock.confirmWithPin')}
        header={<StackHeader onBack={cancelRequest} />}
        onCorrect={() => onAnswer(true)}
      />
    </View>
  );
};

/** Shows the PIN page above its children while `usePinConfirmation` waits for an answer. */
export const PinRequestHost = ({ children }: PropsWithChildren) => {
  const answerPinRequest = useLockState((state) => state.answerPinRequest);
  return (
    <>
      <View aria-hidden={answerPinRequest !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {answerPinRequest && <PinRequest onAnswer={answerPinRequest} />}
    </>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });
