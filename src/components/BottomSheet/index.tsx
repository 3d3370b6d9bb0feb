import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { durationsMs } from '../../theme';
import SheetPanel from './SheetPanel';

/** The time from `isVisible` turning false until iOS can present another modal or picker. */
export const SHEET_CLOSE_DELAY_MS = durationsMs.medium + 100;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

export default function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const { isVisible, title, onClose } = props;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  // The modal stays mounted until the exit animation has ended.
  useEffect(() => {
    if (isVisible || !isMounted) {
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), durationsMs.medium);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
