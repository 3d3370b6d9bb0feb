import type { Schemas } from '../../../src/services/api/types';
import { createId } from '../../../src/utils/createId';
import type { CoreData } from '../coreData';
import { findById } from '../errors';
import { CENTER, ROOM, VENUE } from '../fixtures';
import type { Handlers } from '../types';
import { addMembership } from './staffHandlers';

export interface CenterData {
  venues: Schemas['Venue'][];
}

const ANNEX = { id: 'venue-annex', name: 'Riverside annex', addressLine: '3 Wharf Lane, London' };

export function createCenterData({ exams }: CoreData): CenterData {
  const upcomingExams = exams.filter(exam => Date.parse(exam.startAt) > Date.now());

  function createVenue(venue: typeof VENUE, rooms: (typeof ROOM)[]): Schemas['Venue'] {
    return {
      ...venue,
      centerId: CENTER.id,
      rooms: rooms.map(room => ({
        ...room,
        venueId: venue.id,
        upcomingExamCount: upcomingExams.filter(exam => exam.roomId === room.id).length,
      })),
    };
  }

  return {
    venues: [
      createVenue(VENUE, [{ id: 'room-hall-a', name: 'Hall A', capacity: 120 }, ROOM]),
      createVenue(ANNEX, [{ id: 'room-lab-1', name: 'Lab 1', capacity: 16 }]),
    ],
  };
}

export const centerHandlers: Handlers = {
  'POST /centers': ({ body }, data) => {
    const center = {
      id: createId(),
      allowPreliminaryProctor: false,
      allowPreliminaryTrainer: false,
      allowTrainerCandidateDetails: false,
      ...body,
    };
    addMembership(data, center, 'manager');
    return center;
  },
  'PATCH /centers/{id}': ({ path, body }, { currentUser }) => {
    const centers = currentUser.memberships.map(membership => membership.center);
    return Object.assign(findById(centers, path.id), body);
  },
  'DELETE /centers/{id}': ({ path }, { currentUser }) => {
    currentUser.memberships = currentUser.memberships.filter(
      ({ centerId }) => centerId !== path.id,
    );
  },
  'GET /centers/{id}/venues': ({ path }, data) => ({
    items: data.venues.filter(venue => venue.centerId === path.id),
  }),
  'POST /centers/{id}/venues': ({ path, body }, data) => {
    const venue = { ...body, id: createId(), centerId: path.id, rooms: [] };
    data.venues.push(venue);
    return venue;
  },
  'PATCH /venues/{id}': ({ path, body }, data) =>
    Object.assign(findById(data.venues, path.id), body),
  'DELETE /venues/{id}': ({ path }, data) => {
    data.venues = data.venues.filter(venue => venue.id !== path.id);
  },
  'POST /venues/{id}/rooms': ({ path, body }, data) => {
    const room = { ...body, id: createId(), venueId: path.id, upcomingExamCount: 0 };
    findById(data.venues, path.id).rooms.push(room);
    return room;
  },
  'PATCH /rooms/{id}': ({ path, body }, data) => {
    const rooms = data.venues.flatMap(venue => venue.rooms);
    return Object.assign(findById(rooms, path.id), body);
  },
  'DELETE /rooms/{id}': ({ path }, data) => {
    for (const venue of data.venues) {
      venue.rooms = venue.rooms.filter(room => room.id !== path.id);
    }
  },
};
