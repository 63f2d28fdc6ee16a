import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLockState } from '../../hooks/useLockState';
import { useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import { setPin } from '../../services/lock/lockSettings';
import { LockIntroduction } from './components/LockIntroduction';
import { LockOptionList } from './components/LockOptionList';
import { PinSetup } from './components/PinSetup';

export const LockSettingsScreen = () => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const options = useLockState((state) => state.options);
  const [isChoosingPin, setIsChoosingPin] = useState(false);

  const savePin = (pin: string) =>
    runAction(async (services) => {
      await setPin(services, pin);
      setIsChoosingPin(false);
      showToast({ message: t(options ? 'lock.settings.pinChanged' : 'lock.settings.pinSet') });
    });

  if (isChoosingPin) return <PinSetup onChoose={savePin} onCancel={() => setIsChoosingPin(false)} />;
  if (!options) return <LockIntroduction onSetPin={() => setIsChoosingPin(true)} />;
  return <LockOptionList options={options} onChangePin={() => setIsChoosingPin(true)} />;
};
