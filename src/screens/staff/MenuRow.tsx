import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import ActionSheet, { type MenuAction } from '../../components/ActionSheet';
import ListRow from '../../components/ListRow';
import { useAppTheme } from '../../theme';

interface MenuRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  actions: MenuAction[];
  isPending: boolean;
  /** Shown under the subtitle. */
  children: ReactNode;
}

/** A list row that opens a sheet of actions. */
export default function MenuRow({ actions, isPending, ...rowProps }: MenuRowProps): ReactElement {
  const { palette } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        isDisabled={isPending}
        trailing={
          isPending ? (
            <ActivityIndicator aria-hidden color={palette.textSecondary} />
          ) : (
            <Ellipsis size={22} color={palette.textSecondary} />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={rowProps.title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
