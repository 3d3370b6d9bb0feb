import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs, useAppTheme } from '../../theme';
import { panZoom, scaleZoom } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomViewProps {
  children: ReactNode;
}

/** Fills its parent, and zooms its children by pinch or double tap. */
export default function ZoomView({ children }: ZoomViewProps): ReactElement {
  const { palette } = useAppTheme();
  const viewport = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue({ x: 0, y: 0, scale: 1 });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = zoom.value.scale * scaleChange;
      zoom.value = scaleZoom(zoom.value, scale, { x: focalX, y: focalY }, viewport.value);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.value = panZoom(zoom.value, { x: changeX, y: changeY }, viewport.value);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = zoom.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.value = withTiming(scaleZoom(zoom.value, scale, { x, y }, viewport.value), {
        duration: durationsMs.medium,
      });
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.value.x },
      { translateY: zoom.value.y },
      { scale: zoom.value.scale },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
        style={[styles.viewport, { backgroundColor: palette.highlight }]}
      >
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
