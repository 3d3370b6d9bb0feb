import { getTimelineLayout } from './timelineLayout';

function createRange(start, end) {
  return { startAt: `2027-01-${start}:00Z`, endAt: `2027-01-${end}:00Z` };
}

it('positions a block by local time within the working day', () => {
  const layout = getTimelineLayout(createRange('21T08:00', '21T09:00'), [], 'Europe/Athens');

  expect(layout.requestedBlock).toEqual({ left: '20%', width: '10%' });
});

it('widens the day for an evening exam', () => {
  const layout = getTimelineLayout(createRange('21T18:00', '21T19:30'), [], 'UTC');

  expect(layout.labelHours).toEqual([8, 10, 12, 14, 16, 18, 20]);
});

it('ends an overnight block at midnight', () => {
  const layout = getTimelineLayout(createRange('21T20:00', '22T02:00'), [], 'UTC');

  expect(layout.requestedBlock).toEqual({ left: '75%', width: '25%' });
});

it('omits a booking of the next day', () => {
  const bookedRanges = [createRange('22T00:30', '22T01:30')];

  const layout = getTimelineLayout(createRange('21T09:00', '21T10:00'), bookedRanges, 'UTC');

  expect(layout.bookedBlocks).toEqual([]);
});
