import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { radii, useAppTheme } from '../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

/** One placeholder shape. The default is a line of text. */
export default function Skeleton({
  width = '100%',
  height = 14,
  radius = 'control',
}: SkeletonProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={{ width, height, borderRadius: radii[radius], backgroundColor: palette.border }} />
  );
}
