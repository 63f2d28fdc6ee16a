import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { MAX_QUERY_LENGTH } from '../../../constants/journal';
import type { LabelOption } from '../../../domain/journal/labels';
import { SPACING } from '../../../theme/tokens';
import type { JournalFilter } from '../../../types/journal';

type Props = { filter: JournalFilter; tags: LabelOption[]; onChange: (filter: JournalFilter) => void };

export const FilterBar = ({ filter, tags, onChange }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <TextField
        label={t('journal.list.search')}
        isLabelHidden
        icon={Search}
        placeholder={t('journal.list.searchPlaceholder')}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        trailing={
          filter.query !== '' && (
            <IconButton
              label={t('journal.list.clearSearch')}
              icon={X}
              color="secondaryText"
              onPress={() => onChange({ ...filter, query: '' })}
            />
          )
        }
      />
      {tags.length > 0 && (
        <FlatList
          horizontal
          data={tags}
          keyExtractor={({ name }) => name}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.tagList}
          contentContainerStyle={styles.tagContent}
          ListHeaderComponent={
            <IconButton
              label={t('journal.tagList.edit')}
              icon={Tag}
              color="accent"
              backgroundColor="accentTint"
              onPress={() => navigation.navigate('JournalTags')}
            />
          }
          renderItem={({ item: { name } }) => (
            <Chip
              role="checkbox"
              label={name}
              isSelected={name === filter.tag}
              onPress={() => onChange({ ...filter, tag: name === filter.tag ? null : name })}
            />
          )}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tagList: { marginHorizontal: -SPACING.lg },
  tagContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
