import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { BleedingSheet } from '../../components/cycle/BleedingSheet';
import { useCycleText } from '../../components/cycle/useCycleText';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { HotFlashSheet } from '../../components/journal/HotFlashSheet';
import { QueryView } from '../../components/QueryView';
import { Screen, useListContentStyle } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { loadTagOptions } from '../../services/journal/labels';
import { isFilterActive } from '../../services/journal/loadJournalPage';
import type { JournalFilter } from '../../types/journal';
import { FilterBar } from './components/FilterBar';
import { JournalDaySection, type DaySheet } from './components/JournalDaySection';
import { ReminderSheet } from './components/ReminderSheet';
import { useDebouncedValue } from './useDebouncedValue';
import { useJournalDays } from './useJournalDays';

/** A search without a match reads every note, so it waits for a pause in typing. */
const SEARCH_DELAY_MILLISECONDS = 200;
const NO_FILTER: JournalFilter = { query: '', tag: null };

export const JournalScreen = () => {
  const { t, term, today } = useCycleText();
  const navigation = useNavigation();
  const contentStyle = useListContentStyle(true);
  const [chosenFilter, setChosenFilter] = useState(NO_FILTER);
  const [daySheet, setDaySheet] = useState<DaySheet | null>(null);
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  const { data: tags = [] } = useServiceQuery(loadTagOptions);
  // A tag that has been renamed or deleted no longer filters.
  const filter = { ...chosenFilter, tag: tags.find(({ name }) => name === chosenFilter.tag)?.name ?? null };
  const appliedFilter = { ...filter, query: useDebouncedValue(filter.query, SEARCH_DELAY_MILLISECONDS) };
  const { query, days, moveWindow } = useJournalDays(appliedFilter);

  const isFiltered = isFilterActive(appliedFilter);
  const openEditor = () => navigation.navigate('JournalEditor');
  const openBleedingSheet = () => setDaySheet({ kind: 'bleeding', date: today });
  const closeDaySheet = () => setDaySheet(null);

  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('journal.list.noMatchTitle')}
      message={t('journal.list.noMatchMessage')}
    >
      <Button label={t('journal.list.showAll')} variant="tonal" onPress={() => setChosenFilter(NO_FILTER)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={NotebookPen}
      title={t('journal.list.emptyTitle')}
      message={t('journal.list.emptyMessage')}
    >
      <Button label={t('journal.list.writeEntry')} icon={Plus} onPress={openEditor} />
      <Button
        label={t('cycle.bleeding.log', { term })}
        icon={Droplet}
        variant="tonal"
        tone="bleeding"
        onPress={openBleedingSheet}
      />
    </EmptyState>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('journal.list.title')}
          trailing={
            <>
              <IconButton
                label={t('cycle.bleeding.log', { term })}
                icon={Droplet}
                onPress={openBleedingSheet}
              />
              <IconButton
                label={t('journal.reminder.title')}
                icon={Bell}
                onPress={() => setIsReminderOpen(true)}
              />
              <IconButton
                label={t('common.settings')}
                icon={Settings}
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
      }
      hero={<FilterBar filter={filter} tags={tags} onChange={setChosenFilter} />}
      floatingButton={<FloatingButton label={t('journal.list.newEntry')} onPress={openEditor} />}
    >
      <FlatList
        // Another filter starts at the top.
        key={JSON.stringify(appliedFilter)}
        data={query.hasFailed ? [] : days}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => <JournalDaySection day={item} onOpenSheet={setDaySheet} />}
        ListEmptyComponent={<QueryView query={query}>{() => !query.isStale && emptyState}</QueryView>}
        onViewableItemsChanged={moveWindow}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
      {daySheet?.kind === 'bleeding' && <BleedingSheet date={daySheet.date} onClose={closeDaySheet} />}
      {daySheet?.kind === 'hotFlashes' && <HotFlashSheet date={daySheet.date} onClose={closeDaySheet} />}
      {isReminderOpen && <ReminderSheet onClose={() => setIsReminderOpen(false)} />}
    </Screen>
  );
};
