import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { StackHeader } from '../../../components/StackHeader';
import { StepProgress } from '../../../components/StepProgress';
import { useBackHandler } from '../../../hooks/useBackHandler';

type Props = {
  title: string;
  stepNumber: number;
  stepCount: number;
  /** Without it, Back leaves the form. */
  onBack?: () => void;
};

export const FormHeader = ({ title, stepNumber, stepCount, onBack }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useBackHandler(onBack !== undefined, () => onBack?.());
  return (
    <>
      <StackHeader
        title={title}
        onBack={onBack}
        trailing={
          onBack && <IconButton label={t('common.close')} icon={X} onPress={() => navigation.goBack()} />
        }
      />
      {stepCount > 1 && <StepProgress stepNumber={stepNumber} stepCount={stepCount} />}
    </>
  );
};
