import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../theme';
import type { DisplayStatus } from '../../utils/examStatus';

const STYLES_BY_STATUS: Record<DisplayStatus, { tone: Tone; icon: LucideIcon }> = {
  pending_approval: { tone: 'warning', icon: Clock },
  approved: { tone: 'info', icon: Check },
  started: { tone: 'success', icon: Play },
  closed_out: { tone: 'review', icon: ClipboardCheck },
  completed: { tone: 'neutral', icon: BadgeCheck },
  cancelled: { tone: 'neutral', icon: Ban },
  rejected: { tone: 'danger', icon: X },
  not_approved_in_time: { tone: 'danger', icon: Clock },
};

interface ExamStatusBadgeProps {
  status: DisplayStatus;
  hasIcon?: boolean;
}

export default function ExamStatusBadge({
  status,
  hasIcon = false,
}: ExamStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = STYLES_BY_STATUS[status];
  return (
    <Badge label={t(`exams.statuses.${status}`)} tone={tone} icon={hasIcon ? icon : undefined} />
  );
}
