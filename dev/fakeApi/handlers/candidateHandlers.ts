import { findById } from '../errors';
import type { Handlers } from '../types';
import { listRoster } from './examHandlers';

export const candidateHandlers: Handlers = {
  'PATCH /candidates/{id}': ({ path, body }, data) => {
    const candidate = findById(data.candidates, path.id);
    const occupant = listRoster(data, candidate.examId).find(
      ({ seatNumber }) => seatNumber === body.seatNumber,
    );
    if (occupant) {
      occupant.seatNumber = candidate.seatNumber;
    }
    return Object.assign(candidate, body);
  },
  'DELETE /candidates/{id}': ({ path }, data) => {
    data.candidates = data.candidates.filter(({ id }) => id !== path.id);
  },
  'POST /candidates/{id}/registration': ({ path, body }, data) =>
    Object.assign(findById(data.candidates, path.id), body, {
      registered: true,
      registeredAt: new Date().toISOString(),
    }),
};
