import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fontFamilies, radii, spacing, useAppTheme, type Tone } from '../../theme';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';

const ICONS_BY_TONE: Partial<Record<Tone, LucideIcon>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  onPress?(): void;
}

export default function Notice({ message, tone = 'info', onPress }: NoticeProps): ReactElement {
  const { fill, text } = useAppTheme().tones[tone];
  const Icon = ICONS_BY_TONE[tone] ?? Info;

  const content = (
    <Row style={[styles.notice, { backgroundColor: fill }]}>
      <Icon size={18} color={text} />
      <AppText
        variant="small"
        tone={tone}
        role={tone === 'danger' ? 'alert' : undefined}
        style={styles.message}
      >
        {message}
      </AppText>
      {onPress && <ChevronRight size={18} color={text} />}
    </Row>
  );

  return onPress ? (
    <Touchable aria-label={message} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  message: { flex: 1, fontFamily: fontFamilies.medium },
});
