import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CurrentUserContext, useCurrentUserQuery } from '../hooks/queries/useCurrentUser';
import { useSelectedMembership } from '../hooks/useMembership';
import AnswerSheetScreen from '../screens/answerSheets/AnswerSheetScreen';
import AnswerSheetPageScreen from '../screens/answerSheets/AnswerSheetPageScreen';
import AnswerSheetsScreen from '../screens/answerSheets/AnswerSheetsScreen';
import AttendanceScreen from '../screens/attendance/AttendanceScreen';
import CompleteProfileScreen from '../screens/auth/CompleteProfileScreen';
import LoadUserScreen from '../screens/auth/LoadUserScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import VerifyCodeScreen from '../screens/auth/VerifyCodeScreen';
import BookExamScreen from '../screens/booking/BookExamScreen';
import EditExamScreen from '../screens/booking/EditExamScreen';
import CandidateDetailScreen from '../screens/candidates/CandidateDetailScreen';
import CandidateSeatingScreen from '../screens/candidates/CandidateSeatingScreen';
import EditCandidateScreen from '../screens/candidates/EditCandidateScreen';
import RegisterCandidateScreen from '../screens/candidates/RegisterCandidateScreen';
import CreateCenterScreen from '../screens/centers/CreateCenterScreen';
import EditCenterScreen from '../screens/centers/EditCenterScreen';
import RoomFormScreen from '../screens/centers/RoomFormScreen';
import VenueFormScreen from '../screens/centers/VenueFormScreen';
import WelcomeScreen from '../screens/centers/WelcomeScreen';
import CloseoutScreen from '../screens/closeout/CloseoutScreen';
import CloseoutReportScreen from '../screens/closeout/CloseoutReportScreen';
import ExamDetailScreen from '../screens/examDetail/ExamDetailScreen';
import ExamHistoryScreen from '../screens/history/ExamHistoryScreen';
import IncidentNotesScreen from '../screens/incidents/IncidentNotesScreen';
import InviteCandidatesScreen from '../screens/invite/InviteCandidatesScreen';
import PrintMaterialScreen from '../screens/materials/PrintMaterialScreen';
import ResultsScreen from '../screens/results/ResultsScreen';
import AccountScreen from '../screens/settings/AccountScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import ProfileFormScreen from '../screens/settings/ProfileFormScreen';
import AcceptInvitationScreen from '../screens/staff/AcceptInvitationScreen';
import InviteStaffScreen from '../screens/staff/InviteStaffScreen';
import SyncScreen from '../screens/sync/SyncScreen';
import AssignVoucherScreen from '../screens/vouchers/AssignVoucherScreen';
import ExpiringVouchersScreen from '../screens/vouchers/ExpiringVouchersScreen';
import OrderVouchersScreen from '../screens/vouchers/OrderVouchersScreen';
import VoucherOrdersScreen from '../screens/vouchers/VoucherOrdersScreen';
import type { Schemas } from '../services/api/types';
import { useSessionStore } from '../store/sessionStore';
import CenterTabs from './CenterTabs';
import type { RouteParams } from './types';
import { useInvitationLinks } from './useInvitationLinks';
import { useLastCenterName } from './useLastCenterName';

const Stack = createNativeStackNavigator<RouteParams>();

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
  </>
);

const accountScreens = (
  <>
    <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="CreateCenter" component={CreateCenterScreen} />
    <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
  </>
);

const memberScreens = (
  <>
    <Stack.Screen name="Tabs" component={CenterTabs} />
    <Stack.Screen name="ExamDetail" component={ExamDetailScreen} />
    <Stack.Screen name="InviteCandidates" component={InviteCandidatesScreen} />
    <Stack.Screen name="CandidateDetail" component={CandidateDetailScreen} />
    <Stack.Screen name="EditCandidate" component={EditCandidateScreen} />
    <Stack.Screen name="RegisterCandidate" component={RegisterCandidateScreen} />
    <Stack.Screen name="CandidateSeating" component={CandidateSeatingScreen} />
    <Stack.Screen name="Attendance" component={AttendanceScreen} />
    <Stack.Screen name="IncidentNotes" component={IncidentNotesScreen} />
    <Stack.Screen name="PrintMaterial" component={PrintMaterialScreen} />
    <Stack.Screen name="AnswerSheets" component={AnswerSheetsScreen} />
    <Stack.Screen name="AnswerSheet" component={AnswerSheetScreen} />
    <Stack.Screen name="AnswerSheetPage" component={AnswerSheetPageScreen} />
    <Stack.Screen name="Closeout" component={CloseoutScreen} />
    <Stack.Screen name="CloseoutReport" component={CloseoutReportScreen} />
    <Stack.Screen name="Results" component={ResultsScreen} />
  </>
);

const managerScreens = (
  <>
    <Stack.Screen name="EditCenter" component={EditCenterScreen} />
    <Stack.Screen name="VenueForm" component={VenueFormScreen} />
    <Stack.Screen name="RoomForm" component={RoomFormScreen} />
    <Stack.Screen name="InviteStaff" component={InviteStaffScreen} />
    <Stack.Screen name="BookExam" component={BookExamScreen} />
    <Stack.Screen name="EditExam" component={EditExamScreen} />
    <Stack.Screen name="ExamHistory" component={ExamHistoryScreen} />
    <Stack.Screen name="OrderVouchers" component={OrderVouchersScreen} />
    <Stack.Screen name="VoucherOrders" component={VoucherOrdersScreen} />
    <Stack.Screen name="ExpiringVouchers" component={ExpiringVouchersScreen} />
    <Stack.Screen name="AssignVoucher" component={AssignVoucherScreen} />
  </>
);

function getCenterScreens({ centerId, role }: Schemas['Membership']): ReactElement {
  return (
    <>
      {memberScreens}
      {/* A revocation selects another center. The key closes forms before they can submit to it. */}
      <Stack.Group navigationKey={`${centerId} ${role}`}>{managerScreens}</Stack.Group>
    </>
  );
}

function getSignedInScreens(
  user: Schemas['CurrentUser'] | undefined,
  membership: Schemas['Membership'] | undefined,
  lastCenterName: string | undefined,
): ReactElement {
  if (!user) {
    return <Stack.Screen name="LoadUser" component={LoadUserScreen} />;
  }
  if (user.displayName === '') {
    return <Stack.Screen name="CompleteProfile" component={CompleteProfileScreen} />;
  }
  const isMember = membership !== undefined;
  return (
    <>
      {isMember ? (
        getCenterScreens(membership)
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} initialParams={{ lastCenterName }} />
      )}
      {/* The key closes these screens when the first membership starts or the last one ends. */}
      <Stack.Group navigationKey={String(isMember)}>{accountScreens}</Stack.Group>
    </>
  );
}

export default function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore(state => state.session !== null);
  const user = useCurrentUserQuery().data;
  const membership = useSelectedMembership(user);
  const lastCenterName = useLastCenterName(isSignedIn, membership?.center.name);
  useInvitationLinks(isSignedIn && Boolean(user?.displayName));

  return (
    <CurrentUserContext value={user ?? null}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? getSignedInScreens(user, membership, lastCenterName) : signedOutScreens}
      </Stack.Navigator>
    </CurrentUserContext>
  );
}
