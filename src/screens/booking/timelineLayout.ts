import moment from '../../utils/moment';
import { toLocalDateTime, type Instant } from '../../utils/time';

const WORKDAY_START_HOUR = 8;
const WORKDAY_END_HOUR = 18;
const MAX_HOURS_WITH_DENSE_LABELS = 12;

interface TimeRange {
  startAt: Instant;
  endAt: Instant;
}

interface HourRange {
  startHour: number;
  endHour: number;
}

interface BlockPosition {
  left: `${number}%`;
  width: `${number}%`;
}

export interface TimelineLayout {
  /** Evenly spaced, from the timeline's left edge to its right edge. */
  labelHours: number[];
  requestedBlock: BlockPosition;
  bookedBlocks: BlockPosition[];
}

/** Returns the wall-clock hours since the start of the local date `day`, limited to 0 through 24. */
function getHourOfDay(instant: Instant, day: string, timeZone: string): number {
  const { date, time } = toLocalDateTime(instant, timeZone);
  const hour = moment.utc(`${date}T${time}`).diff(moment.utc(day), 'hours', true);
  return Math.min(24, Math.max(0, hour));
}

/** Lays out the working day of `requestedRange`, widened to hold every range on that local day. */
export function getTimelineLayout(
  requestedRange: TimeRange,
  bookedRanges: TimeRange[],
  timeZone: string,
): TimelineLayout {
  const day = toLocalDateTime(requestedRange.startAt, timeZone).date;
  const toHourRange = ({ startAt, endAt }: TimeRange): HourRange => ({
    startHour: getHourOfDay(startAt, day, timeZone),
    endHour: getHourOfDay(endAt, day, timeZone),
  });
  const requestedHours = toHourRange(requestedRange);
  const bookedHours = bookedRanges
    .map(toHourRange)
    .filter(range => range.startHour < range.endHour);

  const hours = [requestedHours, ...bookedHours].flatMap(range => [range.startHour, range.endHour]);
  const minHour = Math.min(WORKDAY_START_HOUR, ...hours);
  const maxHour = Math.max(WORKDAY_END_HOUR, ...hours);
  const labelStep = maxHour - minHour > MAX_HOURS_WITH_DENSE_LABELS ? 4 : 2;
  const firstHour = Math.floor(minHour / labelStep) * labelStep;
  const hourCount = Math.ceil(maxHour / labelStep) * labelStep - firstHour;

  const toPosition = ({ startHour, endHour }: HourRange): BlockPosition => ({
    left: `${(100 * (startHour - firstHour)) / hourCount}%`,
    width: `${(100 * (endHour - startHour)) / hourCount}%`,
  });
  return {
    labelHours: Array.from(
      { length: hourCount / labelStep + 1 },
      (_, index) => firstHour + index * labelStep,
    ),
    requestedBlock: toPosition(requestedHours),
    bookedBlocks: bookedHours.map(toPosition),
  };
}
