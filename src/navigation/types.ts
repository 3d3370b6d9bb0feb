import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '../services/api/types';

export type TabParams = {
  Exams: undefined;
  Vouchers: undefined;
  Center: undefined;
  Settings: undefined;
};

type ExamParams = { examId: string };
type CandidateParams = ExamParams & { candidateId: string };

export type RouteParams = {
  SignIn: undefined;
  VerifyCode: { email: string };
  LoadUser: undefined;
  CompleteProfile: undefined;
  Welcome: { lastCenterName?: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  ProfileForm: undefined;
  Account: undefined;
  ChangePassword: undefined;
  Sync: undefined;

  CreateCenter: undefined;
  EditCenter: undefined;
  VenueForm: { venueId?: string };
  RoomForm: { venueId: string; roomId?: string };
  InviteStaff: undefined;
  AcceptInvitation: { invitationId: string } | { token: string };

  ExamDetail: ExamParams;
  BookExam: { templateExamId?: string };
  EditExam: ExamParams;
  ExamHistory: ExamParams;

  InviteCandidates: ExamParams;
  CandidateDetail: CandidateParams;
  EditCandidate: CandidateParams;
  RegisterCandidate: CandidateParams;
  CandidateSeating: CandidateParams;

  Attendance: ExamParams & { filter?: Schemas['Attendance'] };
  IncidentNotes: ExamParams;
  PrintMaterial: ExamParams;
  AnswerSheets: ExamParams;
  AnswerSheet: CandidateParams;
  AnswerSheetPage: CandidateParams & { pageId: string };
  Closeout: ExamParams;
  CloseoutReport: ExamParams;
  Results: ExamParams;

  OrderVouchers: { productId?: string; quantity?: number };
  VoucherOrders: undefined;
  ExpiringVouchers: undefined;
  AssignVoucher: { voucherId: string };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
