import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BottomSheetProps } from '.';
import { durationsMs, radii, sizes, spacing, useAppTheme } from '../../theme';
import AppText from '../AppText';

const DISMISS_DRAG_DISTANCE = 60;

export default function SheetPanel({
  isVisible,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, { duration: durationsMs.medium }));
  }, [isVisible, progress]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => progress.set(1 - Math.max(0, dy) / windowHeight),
        onPanResponderEnd: (_, { dy }) =>
          dy > DISMISS_DRAG_DISTANCE
            ? onClose()
            : progress.set(withTiming(1, { duration: durationsMs.short })),
      }),
    [onClose, progress, windowHeight],
  );

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }));
  const panelStyle = {
    backgroundColor: palette.surface,
    marginTop: insets.top + sizes.touchTarget,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, !isVisible && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, scrimStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle, slideStyle]}>
        <View style={styles.header} {...dragResponder.panHandlers}>
          <View style={[styles.handle, { backgroundColor: palette.border }]} />
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </View>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  panel: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { gap: spacing.md, paddingTop: spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: radii.full },
});
