import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../../theme';

interface IllustrationProps {
  icon: LucideIcon;
}

export default function Illustration({ icon: Icon }: IllustrationProps): ReactElement {
  const { palette } = useAppTheme();

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: palette.accentSubtle }]}>
      <View style={[styles.tile, { backgroundColor: palette.highlight }]}>
        <Icon size={30} color={palette.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', padding: 20, borderRadius: radii.full },
  tile: { padding: 17, borderRadius: radii.sheet, transform: [{ rotate: '-6deg' }] },
});
