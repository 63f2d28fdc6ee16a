import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { EMPTY_JOURNAL_VALUES } from '../../constants/journal';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { getLocalNow } from '../../services/getLocalNow';
import { loadJournalEntry } from '../../services/journal/journalEntries';
import type { JournalEntry } from '../../types/journal';
import { getDatePart, getTimePart } from '../../utils/localDate';
import { EntryForm } from './components/EntryForm';

export const JournalEditorScreen = ({ route, navigation }: ScreenProps<'JournalEditor'>) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { entryId, date } = route.params ?? {};
  const query = useServiceQuery(
    async (services, id) => (id ? loadJournalEntry(services, id) : null),
    entryId,
  );
  // The form keeps the entry that it opened with, so a later reload or its deletion cannot unmount it.
  const [entry, setEntry] = useState<JournalEntry | null>(null);
  if (!entry && query.data) setEntry(query.data);

  if (entry) return <EntryForm entry={entry} initialInput={entry} />;
  if (!entryId) {
    const localNow = getLocalNow(clock);
    const initialInput = {
      ...EMPTY_JOURNAL_VALUES,
      date: date ?? getDatePart(localNow),
      time: getTimePart(localNow),
    };
    return <EntryForm entry={null} initialInput={initialInput} />;
  }
  return (
    <Screen header={<StackHeader title={t('journal.editor.editTitle')} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={NotebookPen}
            title={t('journal.editor.missingTitle')}
            message={t('journal.editor.missingMessage')}
          >
            <Button label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
};
