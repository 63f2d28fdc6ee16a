import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PIN_FAILURE_COUNT } from '../../constants/lock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadPinStatus, verifyPin } from '../../services/lock/verifyPin';
import { PinPage, type PinPageProps } from './PinPage';

type Props = Pick<PinPageProps, 'title' | 'header' | 'footer' | 'extraKey'> & { onCorrect: () => void };

const COUNTDOWN_INTERVAL_MILLISECONDS = 500;

/** Asks for the current PIN, and counts down the delay after too many wrong ones. */
export const PinCheck = ({ onCorrect, ...pageProps }: Props) => {
  const { t } = useTranslation();
  const { runAction } = useServiceAction();
  const { data: status, reload } = useServiceQuery(loadPinStatus);
  const [wasWrong, setWasWrong] = useState(false);
  const delaySeconds = status?.remainingDelaySeconds ?? 0;
  const isDelayed = delaySeconds > 0;
  const remainingTryCount = MAX_PIN_FAILURE_COUNT - (status?.failureCount ?? 0);

  const updateCountdown = useEffectEvent(reload);
  useEffect(() => {
    if (!isDelayed) return;
    const timer = setInterval(() => updateCountdown(), COUNTDOWN_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [isDelayed]);

  const checkPin = (pin: string) =>
    runAction(async (services) => {
      if (await verifyPin(services, pin)) return onCorrect();
      services.device.playHaptic();
      setWasWrong(true);
      reload();
    });

  const wrongPinMessage =
    wasWrong && status?.failureCount && remainingTryCount > 0
      ? t('lock.wrongPin', { count: remainingTryCount })
      : undefined;
  // The countdown is not announced, because it would interrupt the screen reader every second.
  useAnnouncement(isDelayed ? t('lock.delayAnnouncement') : wrongPinMessage);

  return (
    <PinPage
      {...pageProps}
      message={isDelayed ? t('lock.delay', { count: delaySeconds }) : wrongPinMessage}
      isError
      isDisabled={isDelayed}
      onComplete={checkPin}
    />
  );
};
