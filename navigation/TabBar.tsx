import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING } from '../theme/tokens';
import { createStyleHook } from '../theme/useTheme';
import type { TabRoutes } from './routes/tabs';

const TAB_ICONS: Record<keyof TabRoutes, IconComponent> = {
  Today: CircleDot,
  Routine: Pill,
  Calendar,
  Journal: NotebookPen,
  Care: Stethoscope,
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            label={label}
            role="tab"
            aria-selected={isSelected}
            // iOS enlarges a tab on a long press instead of scaling its label.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={TAB_ICONS[name]} color={color} size={22} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxScale={1.1}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
}));
