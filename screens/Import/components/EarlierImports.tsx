import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useInstantFormat } from '../../../hooks/useInstantFormat';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { QueryView } from '../../../components/QueryView';
import { SectionHeader } from '../../../components/SectionHeader';
import { useConfirmation, useToast } from '../../../hooks/useOverlay';
import { useServiceAction } from '../../../hooks/useServiceAction';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { loadImports, removeImport } from '../../../services/imports/importHistory';
import type { ImportSummary } from '../../../types/imports';
import { SOURCE_APPEARANCE } from '../sourceAppearance';

const ImportCard = ({ id, source, importedAt, dayCount, entryCount }: ImportSummary) => {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runAction } = useServiceAction();
  const name = t('imports.history.name', {
    source: t(`imports.sources.${source}.name`),
    date: formatInstant(importedAt),
  });

  const confirmRemoval = () =>
    runAction(async (services) => {
      const isConfirmed = await requestConfirmation({
        title: t('imports.history.removeTitle'),
        message: t('imports.history.removeMessage'),
        confirmLabel: t('imports.history.removeConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await removeImport(services, id);
      showToast({ message: t('imports.history.removed') });
    });

  return (
    <ListCard
      {...SOURCE_APPEARANCE[source]}
      title={name}
      subtitle={t('imports.history.summary', {
        days: t('common.dayCount', { count: dayCount }),
        entries: t('imports.preview.entryCount', { count: entryCount }),
      })}
      trailing={
        <IconButton
          label={t('imports.history.remove', { name })}
          icon={Trash}
          color="bleeding"
          onPress={confirmRemoval}
        />
      }
    />
  );
};

export const EarlierImports = () => {
  const { t } = useTranslation();
  return (
    <QueryView query={useServiceQuery(loadImports)}>
      {(imports) => (
        <>
          {imports.length > 0 && <SectionHeader title={t('imports.history.title')} />}
          {imports.map((summary) => (
            <ImportCard key={summary.id} {...summary} />
          ))}
        </>
      )}
    </QueryView>
  );
};
