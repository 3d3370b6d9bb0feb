import { randomUUID } from 'node:crypto';
import { clock } from './testServer.js';

export function submitCloseout(user, exam, overrides = {}) {
  return user.post(`/exams/${exam.id}/closeout`, {
    operationId: randomUUID(),
    actualStart: exam.startAt,
    actualEnd: exam.endAt,
    incident: false,
    signatureConfirmed: true,
    ...overrides,
  });
}

export function addIncidentNote(user, exam, overrides = {}) {
  return user.post(`/exams/${exam.id}/incident-notes`, {
    operationId: randomUUID(),
    text: 'A phone rang.',
    recordedAt: clock.now(),
    ...overrides,
  });
}
