import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent, type ViewProps } from 'react-native';
import Sortable from 'react-native-sortables';
import { durationsMs } from '../../theme';

interface TileAction {
  label: string;
  onPress(): void;
}

interface TileButtonProps extends TileAction, Pick<ViewProps, 'style' | 'children'> {
  /** Offered by screen readers in addition to the activation. */
  extraActions?: TileAction[];
}

/** Replaces `Touchable` inside the sortable grid, where a tap must cooperate with the drag. */
export default function TileButton({
  label,
  onPress,
  extraActions = [],
  style,
  children,
}: TileButtonProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);

  // `Sortable.Touchable` does not report a touch that a scroll cancels, so the feedback is timed.
  useEffect(() => {
    if (!isPressed) {
      return undefined;
    }
    const timer = setTimeout(() => setIsPressed(false), durationsMs.medium);
    return () => clearTimeout(timer);
  }, [isPressed]);

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = extraActions.find(extraAction => extraAction.label === nativeEvent.actionName);
    (action?.onPress ?? onPress)();
  }

  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={[
        { name: 'activate' },
        ...extraActions.map(action => ({ name: action.label, label: action.label })),
      ]}
      onAccessibilityAction={runAccessibilityAction}
      onTap={() => onPress()}
      onTouchesDown={() => setIsPressed(true)}
      style={[style, isPressed && styles.pressed]}
    >
      {children}
    </Sortable.Touchable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
});
