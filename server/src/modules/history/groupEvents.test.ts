import { expect, it } from 'vitest';
import { groupEvents } from './groupEvents.js';

function createEvent(type, time, overrides = {}) {
  return {
    type,
    actorName: 'Priya Nair',
    createdAt: new Date(`2027-06-15T${time}Z`),
    ...overrides,
  };
}

it('gives one entry per proctor for 500 interleaved marks', () => {
  const events = Array.from({ length: 500 }, (_, index) =>
    createEvent('attendance_marked', '09:00', { actorName: index % 2 ? 'Samuel' : 'Priya' }),
  );

  expect(groupEvents(events, 'UTC')).toMatchObject([
    { actorName: 'Priya', itemCount: 250 },
    { actorName: 'Samuel', itemCount: 250 },
  ]);
});

it('keeps present and absent marks apart', () => {
  const events = ['present', 'absent'].map(attendance =>
    createEvent('attendance_marked', '09:00', { attendance }),
  );

  expect(groupEvents(events, 'UTC')).toHaveLength(2);
});

it('adds up the sizes of batches', () => {
  const events = [30, 2].map(itemCount =>
    createEvent('candidates_invited', '09:00', { itemCount }),
  );

  expect(groupEvents(events, 'UTC')).toMatchObject([{ itemCount: 32 }]);
});

it('keeps a batch apart from an event that names a candidate', () => {
  const events = [{ subjectName: 'Ana Ruiz' }, { itemCount: 3 }].map(overrides =>
    createEvent('vouchers_assigned', '09:00', overrides),
  );

  expect(groupEvents(events, 'UTC')).toMatchObject([{ itemCount: 1 }, { itemCount: 3 }]);
});

it('ends a run at local midnight', () => {
  const events = ['20:59', '21:00'].map(time => createEvent('candidate_registered', time));

  expect(groupEvents(events, 'Europe/Athens')).toHaveLength(2);
});

it('ends a run at an event that concerns the whole exam', () => {
  const events = [
    createEvent('answer_sheet_submitted', '10:00'),
    createEvent('closed_out', '10:05'),
    createEvent('answer_sheet_submitted', '10:10'),
  ];

  expect(groupEvents(events, 'UTC')).toHaveLength(3);
});
