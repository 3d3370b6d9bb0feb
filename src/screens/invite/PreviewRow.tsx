import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useAppTheme } from '../../theme';
import { MAX_NAME_LENGTH } from '../../utils/validation';
import { getPreviewGroupName, type PreviewItem } from './previewGroups';

interface PreviewRowProps {
  item: PreviewItem;
  /** Absent when the list cannot be edited in the app. */
  onEditLine?(line: number): void;
}

function ProblemRow({ item, onEditLine }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { line, message, duplicateOfLine } = item;
  const text = (item.name || item.email).slice(0, MAX_NAME_LENGTH);

  return (
    <ListRow
      title={text ? t('invite.list.lineWithText', { line, text }) : t('invite.list.line', { line })}
      subtitle={message ?? t('invite.list.repeated', { line: duplicateOfLine })}
      leading={
        message ? (
          <IconTile icon={CircleAlert} tone="danger" />
        ) : (
          <IconTile icon={Copy} tone="warning" />
        )
      }
      trailing={onEditLine && <Pencil size={18} color={palette.textSecondary} />}
      onPress={onEditLine && (() => onEditLine(line))}
    />
  );
}

export default function PreviewRow({ item, onEditLine }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const groupName = getPreviewGroupName(item);
  if (groupName === 'invalid' || groupName === 'repeated') {
    return <ProblemRow item={item} onEditLine={onEditLine} />;
  }

  return (
    <ListRow
      title={item.name}
      subtitle={groupName === 'ready' ? item.email : t('invite.list.alreadyInvited')}
      leading={<Avatar name={item.name} />}
      trailing={groupName === 'ready' && <Check size={20} color={tones.success.text} />}
    />
  );
}
