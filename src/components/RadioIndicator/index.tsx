import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useAppTheme } from '../../theme';

interface RadioIndicatorProps {
  isChecked: boolean;
}

export default function RadioIndicator({ isChecked }: RadioIndicatorProps): ReactElement {
  const { palette } = useAppTheme();

  return isChecked ? (
    <CircleCheck size={26} color={palette.onSelected} fill={palette.selected} />
  ) : (
    <Circle size={26} strokeWidth={1.5} color={palette.inputBorder} />
  );
}
