import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import type { PreviewGroups } from './previewGroups';

const BADGES = [
  { groupName: 'ready', labelKey: 'invite.list.readyCount', tone: 'success' },
  { groupName: 'alreadyInvited', labelKey: 'invite.alreadyInvitedCount', tone: 'neutral' },
  { groupName: 'repeated', labelKey: 'invite.list.repeatedCount', tone: 'warning' },
  { groupName: 'invalid', labelKey: 'invite.list.invalidCount', tone: 'danger' },
] as const;

interface PreviewCountsProps {
  groups: PreviewGroups;
}

export default function PreviewCounts({ groups }: PreviewCountsProps): ReactElement | null {
  const { t } = useTranslation();
  const badges = BADGES.filter(({ groupName }) => groups[groupName].length > 0);
  if (badges.length === 0) {
    return null;
  }

  return (
    <Row canWrap aria-live="polite">
      {badges.map(({ groupName, labelKey, tone }) => (
        <Badge
          key={groupName}
          tone={tone}
          label={t(labelKey, { count: groups[groupName].length })}
        />
      ))}
    </Row>
  );
}
