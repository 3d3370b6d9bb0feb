import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme, type Tone } from '../../theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export default function IconTile({ icon: Icon, tone = 'neutral' }: IconTileProps): ReactElement {
  const { tones } = useAppTheme();

  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Icon size={20} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
