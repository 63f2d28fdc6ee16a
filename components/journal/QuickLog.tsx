import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useBleedingTerm, useProfile } from '../../hooks/useProfile';
import { useRetainedState } from '../../hooks/useRetainedState';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStyleHook, useTextScale } from '../../theme/useTheme';
import { BleedingSheet } from '../cycle/BleedingSheet';
import { Icon, type IconComponent } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FeelingSheet } from './FeelingSheet';
import { LibidoSheet } from './LibidoSheet';
import { SexSheet } from './SexSheet';

type QuickLogItem = 'mood' | 'pain' | 'bleeding' | 'libido' | 'sex' | 'body' | 'sweats' | 'more';

const ICONS: Record<QuickLogItem, IconComponent> = {
  mood: FaceSlightlySmiling,
  pain: Zap,
  bleeding: Droplet,
  libido: Flame,
  sex: Heart,
  body: Activity,
  sweats: Moon,
  more: Ellipsis,
};

const DEFAULT_ITEMS: QuickLogItem[] = ['mood', 'pain', 'bleeding', 'libido', 'sex', 'body'];
const MENOPAUSE_ITEMS: QuickLogItem[] = ['mood', 'pain', 'sweats', 'bleeding', 'more'];
const ALL_MENOPAUSE_ITEMS: QuickLogItem[] = ['mood', 'pain', 'sweats', 'bleeding', 'libido', 'sex', 'body'];
const NIGHT_SWEATS = ['nightSweats'];

const TILE_GAP = 6;
const CAPTION_CHARACTER_WIDTH = 6.5;

/** The fewest rows of equal tiles in which the longest word fits. */
const getColumnCount = (labels: string[], width: number, textScale: number): number => {
  const longestWordLength = Math.max(
    ...labels.flatMap((label) => label.split(' ')).map((word) => word.length),
  );
  const tileWidth = Math.max(TOUCH_TARGET_SIZE, longestWordLength * CAPTION_CHARACTER_WIDTH * textScale);
  const maxColumnCount = Math.max(1, Math.floor((width + TILE_GAP) / (tileWidth + TILE_GAP)));
  return Math.ceil(labels.length / Math.ceil(labels.length / maxColumnCount));
};

/** The quick-log section of Today: its heading, its tiles and their sheets. */
export const QuickLog = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { lifeStage, cycleFeatures } = useProfile();
  const term = useBleedingTerm();
  const today = useToday();
  const textScale = useTextScale();
  const { width, onLayout } = useMeasuredWidth(358);
  const [openItem, setOpenItem] = useRetainedState<QuickLogItem | null>('quickLogItem', null);
  const [isExpanded, setIsExpanded] = useState(false);

  const labels: Record<QuickLogItem, string> = {
    mood: t('journal.quickLog.mood'),
    pain: t('journal.pain'),
    bleeding: term,
    libido: t('journal.libido'),
    sex: t('journal.sex'),
    body: t('journal.quickLog.body'),
    sweats: t('journal.quickLog.sweats'),
    more: t('journal.quickLog.more'),
  };
  const menopauseItems = isExpanded ? ALL_MENOPAUSE_ITEMS : MENOPAUSE_ITEMS;
  const items = (lifeStage === 'menopause' ? menopauseItems : DEFAULT_ITEMS).filter(
    (item) => item !== 'bleeding' || cycleFeatures || lifeStage === 'menopause',
  );
  const columnCount = getColumnCount(
    items.map((item) => labels[item]),
    width,
    textScale,
  );
  const flexBasis = Math.floor((width + TILE_GAP) / columnCount) - TILE_GAP;
  const readingAction = {
    label: t('journal.quickLog.addReading'),
    onPress: () => navigation.navigate('JournalEditor'),
  };
  const closeSheet = () => setOpenItem(null);

  return (
    <>
      <SectionHeader
        title={t('journal.quickLog.title')}
        action={cycleFeatures && lifeStage === 'tryingToConceive' ? readingAction : undefined}
      />
      <View onLayout={onLayout} style={styles.grid}>
        {items.map((item) => (
          <Touchable
            key={item}
            label={labels[item]}
            onPress={() => (item === 'more' ? setIsExpanded(true) : setOpenItem(item))}
            style={[styles.tile, { flexBasis }]}
          >
            <Icon icon={ICONS[item]} color={item === 'bleeding' ? 'bleeding' : 'accent'} size={22} />
            <Text variant="caption" color="text" align="center">
              {labels[item]}
            </Text>
          </Touchable>
        ))}
      </View>
      {(openItem === 'mood' || openItem === 'pain') && <FeelingSheet onClose={closeSheet} />}
      {openItem === 'body' && <FeelingSheet isBodyOnly onClose={closeSheet} />}
      {openItem === 'sweats' && (
        <FeelingSheet isBodyOnly initialBodySigns={NIGHT_SWEATS} onClose={closeSheet} />
      )}
      {openItem === 'bleeding' && <BleedingSheet date={today} onClose={closeSheet} />}
      {openItem === 'libido' && <LibidoSheet onClose={closeSheet} />}
      {openItem === 'sex' && <SexSheet onClose={closeSheet} />}
    </>
  );
};

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
