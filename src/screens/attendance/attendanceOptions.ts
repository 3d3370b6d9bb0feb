import type { LucideIcon } from 'lucide-react-native';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { MarkedAttendance } from '../../store/queueStore';
import type { Tone } from '../../theme';

export interface AttendanceOption {
  attendance: MarkedAttendance;
  tone: Tone;
  icon: LucideIcon;
}

export const ATTENDANCE_OPTIONS: AttendanceOption[] = [
  { attendance: 'present', tone: 'success', icon: UserCheck },
  { attendance: 'absent', tone: 'danger', icon: UserX },
];
