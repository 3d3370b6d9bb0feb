import { z } from 'zod';
import { createNameSchema, responseIdSchema } from '../../http/schemas.js';

const MAX_ROOM_CAPACITY = 500;
const CAPACITY_MESSAGE = `Enter a whole number of seats from 1 to ${MAX_ROOM_CAPACITY}.`;

export const venueInputSchema = z.object({
  name: createNameSchema("Enter the venue's name."),
  addressLine: createNameSchema("Enter the venue's address."),
});
export type VenueInput = z.infer<typeof venueInputSchema>;

export const roomInputSchema = z.object({
  name: createNameSchema("Enter the room's name."),
  capacity: z
    .int(CAPACITY_MESSAGE)
    .min(1, CAPACITY_MESSAGE)
    .max(MAX_ROOM_CAPACITY, CAPACITY_MESSAGE),
});
export type RoomInput = z.infer<typeof roomInputSchema>;

export const roomFieldsSchema = z.object({
  id: responseIdSchema,
  venueId: responseIdSchema,
  name: z.string(),
  capacity: z.int(),
});

export const venueFieldsSchema = z.object({
  id: responseIdSchema,
  centerId: responseIdSchema,
  name: z.string(),
  addressLine: z.string(),
});

const roomSchema = roomFieldsSchema.extend({ upcomingExamCount: z.int() }).meta({ id: 'Room' });

export const venueSchema = venueFieldsSchema
  .extend({ rooms: z.array(roomSchema) })
  .meta({ id: 'Venue' });
export type VenueWithRooms = z.infer<typeof venueSchema>;
