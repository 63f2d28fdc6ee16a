import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPage } from '../../../components/lock/PinPage';
import { StackHeader } from '../../../components/StackHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackHandler } from '../../../hooks/useBackHandler';

type Props = { onChoose: (pin: string) => void; onCancel: () => void };

/** Asks for a new PIN twice. */
export const PinSetup = ({ onChoose, onCancel }: Props) => {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const title = t(firstPin ? 'lock.setup.repeat' : 'lock.setup.choose');
  const advice = t(firstPin ? 'lock.setup.repeatMessage' : 'lock.setup.chooseMessage');
  useBackHandler(true, onCancel);
  useAnnouncement(isMismatch ? t('lock.setup.mismatch') : title);

  const acceptPin = (pin: string) => {
    if (pin === firstPin) return onChoose(pin);
    setIsMismatch(firstPin !== null);
    setFirstPin(firstPin === null ? pin : null);
  };

  return (
    <PinPage
      header={<StackHeader onBack={onCancel} />}
      title={title}
      message={isMismatch ? t('lock.setup.mismatch') : advice}
      isError={isMismatch}
      onComplete={acceptPin}
    />
  );
};
