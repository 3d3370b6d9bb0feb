import type { Schemas } from '../../src/services/api/types';
import { createCoreData, type CoreData } from './coreData';
import { createAccountData, type AccountData } from './handlers/accountHandlers';
import { createAnswerSheetData, type AnswerSheetData } from './handlers/answerSheetHandlers';
import { createAttendanceData, type AttendanceData } from './handlers/attendanceHandlers';
import { createBookingData, type BookingData } from './handlers/bookingHandlers';
import { createCenterData, type CenterData } from './handlers/centerHandlers';
import { createCloseoutData, type CloseoutData } from './handlers/closeoutHandlers';
import { createInviteData, type InviteData } from './handlers/inviteHandlers';
import { createMaterialData, type MaterialData } from './handlers/materialHandlers';
import { createResultData, type ResultData } from './handlers/resultHandlers';
import { createStaffData, type StaffData } from './handlers/staffHandlers';
import { createVoucherData, type VoucherData } from './handlers/voucherHandlers';

export interface FakeData
  extends
    CoreData,
    AccountData,
    AnswerSheetData,
    AttendanceData,
    BookingData,
    CenterData,
    CloseoutData,
    InviteData,
    MaterialData,
    ResultData,
    StaffData,
    VoucherData {}

export function createFakeData(role: Schemas['StaffRole']): FakeData {
  const coreData = createCoreData(role);
  return {
    ...coreData,
    ...createAccountData(coreData),
    ...createAnswerSheetData(coreData),
    ...createAttendanceData(),
    ...createBookingData(coreData),
    ...createCenterData(coreData),
    ...createCloseoutData(coreData),
    ...createInviteData(),
    ...createMaterialData(coreData),
    ...createResultData(coreData),
    ...createStaffData(coreData),
    ...createVoucherData(coreData),
  };
}
