import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import i18next from '../../i18n';
import { getServerTime } from '../../store/clockStore';
import type { QueueItem } from '../../store/queueStore';
import moment from '../../utils/moment';
import { formatClockTime, formatExamDate } from '../../utils/time';

/** Items of one exam and kind, with the same refusal if any. */
export type ItemGroup<Item = QueueItem> = [Item, ...Item[]];

export const ICONS_BY_KIND: Record<QueueItem['kind'], LucideIcon> = {
  attendance: ListChecks,
  closeout: ClipboardCheck,
  incidentNote: NotebookPen,
};

export function groupItems<Item extends QueueItem>(items: Item[]): ItemGroup<Item>[] {
  const groups = new Map<string, ItemGroup<Item>>();
  for (const item of items) {
    const key = [item.examId, item.kind, item.refusal?.message].join();
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return [...groups.values()];
}

/** Examples: "6 attendance marks", "Closeout report". */
export function formatGroupName(group: ItemGroup): string {
  return i18next.t(`sync.kinds.${group[0].kind}`, { count: group.length });
}

/** Examples: "09:38" today, and "09:38, Thu 14 Jan" on another day. */
export function formatRecordedTime(timestamp: string, timeZone: string): string {
  const nowMs = getServerTime();
  const clockTime = formatClockTime(timestamp, timeZone);
  return moment(timestamp).tz(timeZone).isSame(nowMs, 'day')
    ? clockTime
    : `${clockTime}, ${formatExamDate(timestamp, timeZone, nowMs)}`;
}
