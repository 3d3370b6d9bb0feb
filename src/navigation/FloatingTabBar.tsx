import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import { useTabBarOffset } from '../hooks/useTabBarOffset';
import { radii, sizes, spacing, useAppTheme } from '../theme';

const TABS = [
  { name: 'Exams', icon: CalendarDays },
  { name: 'Vouchers', icon: Ticket },
  { name: 'Center', icon: Building },
  { name: 'Settings', icon: Settings },
] as const;

export default function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const barStyle = {
    bottom: useTabBarOffset(),
    backgroundColor: palette.surface,
    borderColor: palette.border,
    boxShadow: `0 4px 16px ${palette.floatingShadow}`,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.filter(tab => state.routeNames.includes(tab.name)).map(({ name, icon: Icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {isSelected ? (
              <View style={[styles.selectedIcon, { backgroundColor: palette.selected }]}>
                <Icon size={24} color={palette.onSelected} />
              </View>
            ) : (
              <>
                <Icon size={22} color={palette.textSecondary} />
                <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
                  {label}
                </AppText>
              </>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  selectedIcon: { padding: 15, borderRadius: radii.full },
});
