import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LabelNameSheet } from '../../components/journal/LabelNameSheet';
import { ListCard } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { Screen, useListContentStyle } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useConfirmation, useToast } from '../../hooks/useOverlay';
import { useServiceAction } from '../../hooks/useServiceAction';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { deleteTag, loadTaggedEntryCount, loadTagOptions, renameTag } from '../../services/journal/labels';

export const JournalTagsScreen = () => {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const contentStyle = useListContentStyle();
  const { runAction } = useServiceAction();
  const query = useServiceQuery(loadTagOptions);
  const [renamedTag, setRenamedTag] = useState<string | null>(null);

  const saveName = (name: string, text: string) =>
    runAction(async (services) => {
      await renameTag(services, name, text);
      showToast({ message: t('journal.tagList.renamed') });
      setRenamedTag(null);
    });

  const confirmDeletion = (name: string) =>
    runAction(async (services) => {
      const isConfirmed = await requestConfirmation({
        title: t('journal.tagList.deleteTitle', { name }),
        message: t('journal.tagList.deleteMessage', { count: await loadTaggedEntryCount(services, name) }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteTag(services, name);
      showToast({ message: t('journal.tagList.deleted') });
    });

  return (
    <Screen header={<StackHeader title={t('journal.tags')} />} isScrollable={false}>
      <FlatList
        data={query.data}
        keyExtractor={({ name }) => name}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={Tag}
                title={t('journal.tagList.emptyTitle')}
                message={t('journal.tagList.emptyMessage')}
              />
            )}
          </QueryView>
        }
        renderItem={({ item: { name } }) => (
          <ListCard
            icon={Tag}
            title={name}
            trailing={
              <View style={styles.actions}>
                <IconButton
                  label={t('journal.tagList.renameLabel', { name })}
                  icon={Pencil}
                  color="secondaryText"
                  onPress={() => setRenamedTag(name)}
                />
                <IconButton
                  label={t('journal.tagList.delete', { name })}
                  icon={Trash}
                  color="secondaryText"
                  onPress={() => confirmDeletion(name)}
                />
              </View>
            }
          />
        )}
      />
      {renamedTag !== null && (
        <LabelNameSheet
          title={t('journal.tagList.rename')}
          submitLabel={t('common.save')}
          initialText={renamedTag}
          hint={t('journal.tagList.renameHint')}
          onSubmit={(text) => saveName(renamedTag, text)}
          onClose={() => setRenamedTag(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
