import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Column from '../Column';
import IconButton from '../IconButton';
import Row from '../Row';

export interface AppBarProps {
  title?: string;
  subtitle?: string;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export default function AppBar({ title, subtitle, action }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const canGoBack = useNavigationState(
    state => state.routes.findIndex(route => route.key === routeKey) > 0,
  );

  return (
    <Row gap="xs" style={styles.bar}>
      <View style={styles.slot}>
        {canGoBack && (
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      <Column flex={1}>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <View style={styles.slot}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  slot: { width: sizes.touchTarget },
});
