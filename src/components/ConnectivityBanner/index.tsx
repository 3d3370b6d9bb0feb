import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import { fontFamilies, radii, sizes, spacing, useAppTheme } from '../../theme';
import { DAY_MS, formatClockTime, formatFullDate } from '../../utils/time';
import AppText from '../AppText';
import Row from '../Row';

interface ConnectivityBannerProps {
  /** False when the server answered, but with an error. */
  isOffline: boolean;
  updatedAtMs: number;
  accessory?: ReactNode;
}

export default function ConnectivityBanner({
  isOffline,
  updatedAtMs,
  accessory,
}: ConnectivityBannerProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const timeZone = useDeviceServices().locale.getTimeZone();
  const clockTime = formatClockTime(updatedAtMs, timeZone);
  const time =
    Date.now() - updatedAtMs < DAY_MS
      ? clockTime
      : `${clockTime}, ${formatFullDate(updatedAtMs, timeZone)}`;

  return (
    <Row style={[styles.banner, { backgroundColor: palette.highlight }]}>
      <CloudOff size={18} color={palette.onHighlight} />
      <AppText
        aria-live="polite"
        variant="small"
        color="onHighlight"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {t(isOffline ? 'common.offlineSince' : 'common.staleSince', { time })}
      </AppText>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.xs, fontFamily: fontFamilies.medium },
});
