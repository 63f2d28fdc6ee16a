import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sprout from 'lucide-react-native/icons/sprout';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeJournalValues } from '../../domain/journal/describeJournalValues';
import { useFormatter } from '../../hooks/useFormatter';
import type { Tone } from '../../theme/colors';
import type { JournalEntry } from '../../types/journal';
import { joinParts } from '../../utils/joinParts';
import type { IconComponent } from '../Icon';
import { ListCard } from '../ListCard';
import { MOOD_ICONS } from './MoodPicker';

const TITLE_PHRASE_COUNT = 2;
/** More than the visible lines hold, so that a long note is not laid out or spoken in full. */
const NOTE_PREVIEW_LENGTH = 240;

const getAppearance = (entry: JournalEntry): { icon: IconComponent; tone?: Tone } => {
  if (entry.mood !== null) return { icon: MOOD_ICONS[entry.mood] ?? NotebookPen };
  if (entry.pain !== null) return { icon: Zap };
  if (entry.basalTemp) return { icon: Thermometer, tone: 'fertile' };
  if (entry.bodySigns.length > 0) return { icon: Activity };
  if (entry.mucus || entry.ovulationTest) return { icon: Sprout, tone: 'fertile' };
  if (entry.libido !== null) return { icon: Flame };
  return { icon: entry.sex === null ? NotebookPen : Heart };
};

/** Opens the entry in the editor. */
export const EntryCard = memo(function EntryCard({ entry }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();

  const phrases = describeJournalValues(entry, t, formatter);
  const title =
    joinParts(phrases.slice(0, TITLE_PHRASE_COUNT)) ||
    t(entry.note ? 'journal.note' : 'journal.summary.entry');
  const details = joinParts([
    formatter.formatTime(entry.time),
    ...phrases.slice(TITLE_PHRASE_COUNT),
    ...entry.tags.map((tag) => `#${tag}`),
  ]);
  const notePreview = entry.note.slice(0, NOTE_PREVIEW_LENGTH).replace(/\s+/g, ' ');

  return (
    <ListCard
      {...getAppearance(entry)}
      title={title}
      subtitle={notePreview ? `${details}\n${notePreview}` : details}
      subtitleLineLimit={4}
      onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}
    />
  );
});
