import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { getRemoteFile } from '../../services/api/client';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import type { AuthenticatedImageProps } from '../../services/device/types';
import { spacing, useAppTheme } from '../../theme';

const RETRY_DELAY_MS = 5000;

interface PageImageProps extends Pick<AuthenticatedImageProps, 'resizeMode'> {
  fileUrl: string;
  label: string;
}

/** Fills its parent. A failed download repeats while the screen is visible and online. */
export default function PageImage({ fileUrl, label, resizeMode }: PageImageProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { AuthenticatedImage } = useDeviceServices();
  const retryDelayMs = usePollingInterval(RETRY_DELAY_MS);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'failed' || retryDelayMs === false) {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('loading'), retryDelayMs);
    return () => clearTimeout(timer);
  }, [status, retryDelayMs]);

  if (status === 'failed') {
    return (
      <View style={[styles.container, { backgroundColor: palette.surface }]}>
        <ImageOff size={28} color={palette.textSecondary} />
        <AppText variant="caption" color="textSecondary" isCentered style={styles.message}>
          {t('answerSheets.page.loadFailed')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {status === 'loading' && <ActivityIndicator aria-hidden color={palette.inputBorder} />}
      <AuthenticatedImage
        file={getRemoteFile(fileUrl)}
        accessibilityLabel={label}
        resizeMode={resizeMode}
        style={StyleSheet.absoluteFill}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { padding: spacing.sm },
});
