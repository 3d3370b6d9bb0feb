import type { Route } from './http/defineRoute.js';
import { answerSheetRoutes } from './modules/answerSheets/answerSheetRoutes.js';
import { attendanceRoutes } from './modules/attendance/attendanceRoutes.js';
import { authRoutes } from './modules/auth/authRoutes.js';
import { bookingRoutes } from './modules/booking/bookingRoutes.js';
import { candidateImportRoutes } from './modules/candidateImport/candidateImportRoutes.js';
import { candidateMailRoutes } from './modules/candidateMail/candidateMailRoutes.js';
import { candidateRoutes } from './modules/candidates/candidateRoutes.js';
import { candidateEditRoutes } from './modules/candidates/candidateEditRoutes.js';
import { centerRoutes } from './modules/centers/centerRoutes.js';
import { closeoutRoutes } from './modules/closeout/closeoutRoutes.js';
import { documentRoutes } from './modules/documents/documentRoutes.js';
import { examRoutes } from './modules/exams/examRoutes.js';
import { exportRoutes } from './modules/exports/exportRoutes.js';
import { healthRoutes } from './modules/health/healthRoutes.js';
import { historyRoutes } from './modules/history/historyRoutes.js';
import { incidentRoutes } from './modules/incidents/incidentRoutes.js';
import { materialRoutes } from './modules/materials/materialRoutes.js';
import { productRoutes } from './modules/products/productRoutes.js';
import { registrationRoutes } from './modules/registration/registrationRoutes.js';
import { resultRoutes } from './modules/results/resultRoutes.js';
import { invitationRoutes } from './modules/staff/invitationRoutes.js';
import { staffRoutes } from './modules/staff/staffRoutes.js';
import { accountRoutes } from './modules/users/accountRoutes.js';
import { userRoutes } from './modules/users/userRoutes.js';
import { venueRoutes } from './modules/venues/venueRoutes.js';
import { voucherRoutes } from './modules/vouchers/voucherRoutes.js';

export const routes: Route[] = [
  ...accountRoutes,
  ...answerSheetRoutes,
  ...attendanceRoutes,
  ...authRoutes,
  ...bookingRoutes,
  ...candidateRoutes,
  ...candidateEditRoutes,
  ...candidateImportRoutes,
  ...candidateMailRoutes,
  ...centerRoutes,
  ...closeoutRoutes,
  ...documentRoutes,
  ...examRoutes,
  ...exportRoutes,
  ...healthRoutes,
  ...historyRoutes,
  ...incidentRoutes,
  ...materialRoutes,
  ...productRoutes,
  ...registrationRoutes,
  ...resultRoutes,
  ...staffRoutes,
  ...invitationRoutes,
  ...userRoutes,
  ...venueRoutes,
  ...voucherRoutes,
];
