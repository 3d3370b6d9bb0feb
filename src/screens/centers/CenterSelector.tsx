import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { useCurrentUserQuery } from '../../hooks/queries/useCurrentUser';
import { useMembership } from '../../hooks/useMembership';
import { fontFamilies, radii, sizes, spacing, useAppTheme } from '../../theme';
import { formatMonogram } from '../../utils/text';
import CenterSwitcherSheet from './CenterSwitcherSheet';

export default function CenterSelector(): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { center, role } = useMembership();
  const userQuery = useCurrentUserQuery();
  const [isOpen, setIsOpen] = useState(false);

  function openSwitcher(): void {
    setIsOpen(true);
    void userQuery.refetch();
  }

  return (
    <View style={styles.shrinkable}>
      <Touchable
        aria-label={t('centers.switcher.open', { name: center.name })}
        onPress={openSwitcher}
        style={[styles.selector, { backgroundColor: palette.surface, borderColor: palette.border }]}
      >
        <View style={[styles.monogram, { backgroundColor: palette.highlight }]}>
          <AppText
            variant="caption"
            color="accent"
            allowFontScaling={false}
            style={styles.initials}
          >
            {formatMonogram(center.name)}
          </AppText>
        </View>
        <View style={styles.shrinkable}>
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {center.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t(`common.roles.${role}`)}
          </AppText>
        </View>
        <ChevronDown size={18} color={palette.text} style={styles.chevron} />
      </Touchable>
      <CenterSwitcherSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  selector: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  monogram: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  chevron: { flexShrink: 0 },
  initials: { fontFamily: fontFamilies.bold },
});
