import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Banner } from '../../../components/Banner';
import { ImportError } from '../../../domain/imports/ImportError';
import { isStorageFullError } from '../../../services/isStorageFullError';

const describeError = (error: unknown, t: TFunction): string => {
  if (!(error instanceof ImportError))
    return t(`imports.errors.${isStorageFullError(error) ? 'storageFull' : 'unknown'}`);
  const { reason, example } = error;
  switch (reason) {
    // These lead to a step or a notice of their own.
    case 'passwordRequired':
    case 'wrongPassword':
    case 'dateOrderRequired':
    case 'cancelled':
      return t('imports.errors.unknown');
    default:
      return t(`imports.errors.${reason}`, {
        lineNumber: example?.lineNumber ?? 0,
        value: example?.value ?? '',
      });
  }
};

export const ImportErrorBanner = ({ error }: { error: unknown }) => {
  const { t } = useTranslation();
  if (!error) return null;
  if (error instanceof ImportError && error.reason === 'cancelled') {
    return <Banner icon={Info} tone="appointment" message={t('imports.cancelled')} />;
  }
  return <ErrorBanner title={t('imports.errors.title')} message={describeError(error, t)} />;
};
