import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import BottomSheet, { SHEET_CLOSE_DELAY_MS, type BottomSheetProps } from '../BottomSheet';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  /** For a disabled action, the reason. */
  description?: string;
  isDisabled?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps extends Omit<BottomSheetProps, 'children'> {
  actions: MenuAction[];
}

export default function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function selectAction(action: MenuAction): void {
    sheetProps.onClose();
    setTimeout(action.onPress, SHEET_CLOSE_DELAY_MS);
  }

  return (
    <BottomSheet {...sheetProps}>
      <ScrollView>
        {actions.map(action => {
          const tone = action.isDestructive && !action.isDisabled ? 'danger' : undefined;
          return (
            <ListRow
              key={action.label}
              title={action.label}
              titleTone={tone}
              subtitle={action.description}
              leading={<IconTile icon={action.icon} tone={tone} />}
              trailing={null}
              isDisabled={action.isDisabled}
              onPress={() => selectAction(action)}
            />
          );
        })}
      </ScrollView>
    </BottomSheet>
  );
}
