import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { useAppTheme } from '../../theme';
import type { TimelineLayout } from './timelineLayout';

const BLOCK_RADIUS = 8;

interface DayTimelineProps {
  layout: TimelineLayout;
  hasClash: boolean;
}

/** Hidden from screen readers, because `RoomDayCard` states the same times as text. */
export default function DayTimeline({ layout, hasClash }: DayTimelineProps): ReactElement {
  const { palette, tones } = useAppTheme();
  const requestedColor = hasClash ? tones.danger.text : palette.selected;

  return (
    <Column aria-hidden gap="xs">
      <View style={[styles.track, { backgroundColor: palette.surfaceVariant }]}>
        {layout.bookedBlocks.map(position => (
          <View
            key={position.left}
            style={[
              styles.block,
              styles.booked,
              position,
              { backgroundColor: palette.inputBorder },
            ]}
          />
        ))}
        <View style={[styles.block, layout.requestedBlock, { backgroundColor: requestedColor }]} />
      </View>
      <Row justify="space-between">
        {layout.labelHours.map(hour => (
          <AppText key={hour} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {String(hour).padStart(2, '0')}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 28, borderRadius: BLOCK_RADIUS, overflow: 'hidden' },
  block: { position: 'absolute', top: 0, bottom: 0, minWidth: 4, borderRadius: BLOCK_RADIUS },
  booked: { opacity: 0.55 },
});
