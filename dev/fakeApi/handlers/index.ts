import type { Handlers } from '../types';
import { accountHandlers } from './accountHandlers';
import { answerSheetHandlers } from './answerSheetHandlers';
import { attendanceHandlers } from './attendanceHandlers';
import { authHandlers } from './authHandlers';
import { bookingHandlers } from './bookingHandlers';
import { candidateHandlers } from './candidateHandlers';
import { centerHandlers } from './centerHandlers';
import { closeoutHandlers } from './closeoutHandlers';
import { examHandlers } from './examHandlers';
import { inviteHandlers } from './inviteHandlers';
import { materialHandlers } from './materialHandlers';
import { resultHandlers } from './resultHandlers';
import { staffHandlers } from './staffHandlers';
import { voucherHandlers } from './voucherHandlers';

export const defaultHandlers: Handlers = {
  ...accountHandlers,
  ...answerSheetHandlers,
  ...attendanceHandlers,
  ...authHandlers,
  ...bookingHandlers,
  ...candidateHandlers,
  ...centerHandlers,
  ...closeoutHandlers,
  ...examHandlers,
  ...inviteHandlers,
  ...materialHandlers,
  ...resultHandlers,
  ...staffHandlers,
  ...voucherHandlers,
};
