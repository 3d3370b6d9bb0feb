import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { examDetailSchema } from '../exams/examSchemas.js';
import { getProctorAvailability, getRoomAvailability } from './availabilityService.js';
import {
  bookingSchema,
  examChangesSchema,
  proctorAvailabilityQuerySchema,
  proctorAvailabilitySchema,
  roomAvailabilityQuerySchema,
  roomAvailabilitySchema,
} from './bookingSchemas.js';
import { bookExam } from './bookingService.js';
import { updateExam } from './examUpdateService.js';

export const bookingRoutes = [
  defineRoute({
    operationId: 'bookExam',
    summary: "Book an exam, which then awaits the awarding body's approval",
    method: 'post',
    path: '/centers/:id/exams',
    params: idParamsSchema,
    body: bookingSchema,
    status: 201,
    response: examDetailSchema,
    handle: ({ context, params, body }) => bookExam(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updateExam',
    summary: "Change an exam's staff, registration deadline, time or room",
    method: 'patch',
    path: '/exams/:id',
    params: idParamsSchema,
    body: examChangesSchema,
    response: examDetailSchema,
    handle: ({ context, params, body }) => updateExam(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getRoomAvailability',
    summary: "Get a room's exams on a day, and free start times if the requested time is taken",
    method: 'get',
    path: '/centers/:id/room-availability',
    params: idParamsSchema,
    query: roomAvailabilityQuerySchema,
    response: roomAvailabilitySchema,
    handle: ({ context, params, query }) => getRoomAvailability(context, params.id, query),
  }),
  defineRoute({
    operationId: 'getProctorAvailability',
    summary: 'Check whether a proctor has another exam at the requested time',
    method: 'get',
    path: '/centers/:id/proctor-availability',
    params: idParamsSchema,
    query: proctorAvailabilityQuerySchema,
    response: proctorAvailabilitySchema,
    handle: ({ context, params, query }) => getProctorAvailability(context, params.id, query),
  }),
];
