import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { Schemas } from '../../services/api/types';

export const STAFF_ROLES: Schemas['StaffRole'][] = ['proctor', 'trainer', 'manager'];

export const ROLE_ICONS: Record<Schemas['StaffRole'], LucideIcon> = {
  proctor: ClipboardCheck,
  trainer: GraduationCap,
  manager: Briefcase,
};
