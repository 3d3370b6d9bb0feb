import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Award from 'lucide-react-native/icons/award';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import FileCheck from 'lucide-react-native/icons/file-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketX from 'lucide-react-native/icons/ticket-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { Schemas } from '../../services/api/types';
import type { Tone } from '../../theme';

export const ENTRY_ICONS: Record<Schemas['HistoryEntryType'], { icon: LucideIcon; tone?: Tone }> = {
  booked: { icon: CalendarPlus },
  rescheduled: { icon: CalendarClock, tone: 'warning' },
  deadline_changed: { icon: Hourglass },
  proctor_changed: { icon: UserCog },
  trainer_changed: { icon: UserCog },
  approved: { icon: Check, tone: 'info' },
  rejected: { icon: X, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'danger' },
  candidates_invited: { icon: UserPlus },
  reminders_sent: { icon: Bell },
  candidate_registered: { icon: UserCheck, tone: 'success' },
  candidate_corrected: { icon: Pencil },
  candidate_removed: { icon: UserMinus },
  seat_changed: { icon: Armchair },
  extra_time_changed: { icon: Hourglass, tone: 'info' },
  vouchers_assigned: { icon: Ticket, tone: 'info' },
  voucher_unassigned: { icon: TicketX },
  started: { icon: Play, tone: 'success' },
  attendance_marked: { icon: ListChecks },
  attendance_refused: { icon: CircleAlert, tone: 'danger' },
  attendance_corrected: { icon: Pencil, tone: 'warning' },
  answer_sheet_submitted: { icon: FileCheck },
  incident_noted: { icon: TriangleAlert, tone: 'warning' },
  closed_out: { icon: ClipboardCheck, tone: 'review' },
  addendum_submitted: { icon: ClipboardPlus, tone: 'review' },
  completed: { icon: Award, tone: 'success' },
};
