import type { ExamStatus, StaffRole } from '../../src/db/schema/index.js';

export const TEST_PASSWORD = 'exam-day-2027';

export const SEED_USERS = {
  maria: { email: 'maria@northgate.example', displayName: 'Maria Lindqvist' },
  priya: { email: 'priya@northgate.example', displayName: 'Priya Nair' },
  tom: { email: 'tom@northgate.example', displayName: 'Tom Adler' },
  samuel: { email: 'samuel@northgate.example', displayName: 'Samuel Boateng' },
  eleni: { email: 'eleni@aegean.example', displayName: 'Eleni Papadaki' },
};

export const SEED_PRODUCTS = {
  ITSE: { title: 'IT Service Essentials', durationMin: 60 },
  PMF: { title: 'Project Management Foundation', durationMin: 90 },
  BEB2: { title: 'Business English B2', durationMin: 120 },
  DPP: {
    title: 'Data Protection Practitioner',
    durationMin: 90,
    paperBased: false,
    allowTrainerResults: false,
  },
};

type SeedUserKey = keyof typeof SEED_USERS;
export type SeedProductCode = keyof typeof SEED_PRODUCTS;

export interface SeedExam {
  product: SeedProductCode;
  room: string;
  status: ExamStatus;
  /** Days from today and the local hour. Without it, the exam started 20 minutes ago. */
  start?: [dayOffset: number, hour: number];
  candidateCount: number;
}

export interface SeedCenter {
  name: string;
  country: string;
  timezone: string;
  /** The first member of each role works on every exam. */
  staff: { user: SeedUserKey; role: StaffRole }[];
  venues: { name: string; addressLine: string; rooms: { name: string; capacity: number }[] }[];
  exams: SeedExam[];
}

export const SEED_CENTERS: SeedCenter[] = [
  {
    name: 'Northgate Test Center',
    country: 'GB',
    timezone: 'Europe/London',
    staff: [
      { user: 'maria', role: 'manager' },
      { user: 'priya', role: 'proctor' },
      { user: 'samuel', role: 'proctor' },
      { user: 'tom', role: 'trainer' },
    ],
    venues: [
      {
        name: 'Main campus',
        addressLine: '12 Northgate Road, London',
        rooms: [
          { name: 'Hall A', capacity: 120 },
          { name: 'Room 2', capacity: 20 },
        ],
      },
      {
        name: 'Riverside annex',
        addressLine: '3 Wharf Lane, London',
        rooms: [{ name: 'Lab 1', capacity: 16 }],
      },
    ],
    exams: [
      { product: 'PMF', room: 'Hall A', status: 'started', candidateCount: 24 },
      { product: 'BEB2', room: 'Hall A', status: 'approved', start: [1, 9], candidateCount: 120 },
      { product: 'ITSE', room: 'Room 2', status: 'approved', start: [4, 14], candidateCount: 16 },
      { product: 'BEB2', room: 'Hall A', status: 'approved', start: [8, 10], candidateCount: 42 },
      {
        product: 'DPP',
        room: 'Lab 1',
        status: 'pending_approval',
        start: [10, 10],
        candidateCount: 0,
      },
      {
        product: 'ITSE',
        room: 'Room 2',
        status: 'pending_approval',
        start: [11, 9],
        candidateCount: 6,
      },
      { product: 'PMF', room: 'Room 2', status: 'rejected', start: [15, 13], candidateCount: 4 },
      { product: 'DPP', room: 'Lab 1', status: 'cancelled', start: [24, 11], candidateCount: 3 },
      { product: 'PMF', room: 'Hall A', status: 'approved', start: [32, 9], candidateCount: 9 },
      {
        product: 'ITSE',
        room: 'Room 2',
        status: 'closed_out',
        start: [-3, 10],
        candidateCount: 14,
      },
      {
        product: 'DPP',
        room: 'Lab 1',
        status: 'pending_approval',
        start: [-6, 15],
        candidateCount: 2,
      },
      { product: 'DPP', room: 'Lab 1', status: 'completed', start: [-20, 10], candidateCount: 12 },
      { product: 'BEB2', room: 'Hall A', status: 'completed', start: [-37, 9], candidateCount: 42 },
    ],
  },
  {
    name: 'Aegean Language School',
    country: 'GR',
    timezone: 'Europe/Athens',
    staff: [
      { user: 'eleni', role: 'manager' },
      { user: 'maria', role: 'proctor' },
    ],
    venues: [
      {
        name: 'Syntagma building',
        addressLine: '18 Ermou Street, Athens',
        rooms: [{ name: 'Amphitheatre', capacity: 60 }],
      },
    ],
    exams: [
      {
        product: 'BEB2',
        room: 'Amphitheatre',
        status: 'approved',
        start: [5, 9],
        candidateCount: 28,
      },
      {
        product: 'BEB2',
        room: 'Amphitheatre',
        status: 'pending_approval',
        start: [19, 9],
        candidateCount: 5,
      },
      {
        product: 'BEB2',
        room: 'Amphitheatre',
        status: 'completed',
        start: [-14, 9],
        candidateCount: 31,
      },
    ],
  },
];
