import type { StaffRole, TestCenter } from '../../db/schema/index.js';
import type { MailContent } from '../../mail/mailer.js';
import { formatExamDateTime } from '../../utils/time.js';
import type { Invitation } from './staffSchemas.js';

export const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  manager: 'Managers book exams, order vouchers, and look after venues and staff.',
  proctor: 'Proctors run exam day: attendance, printing, answer sheets and the closeout report.',
  trainer: 'Trainers follow the exams of their own groups, and invite and remind candidates.',
};

export function createInvitationMail(
  invitation: Pick<Invitation, 'email' | 'role' | 'invitedByName' | 'expiresAt'>,
  center: TestCenter,
  url: string,
): MailContent {
  return {
    subject: `Your invitation to ${center.name}`,
    heading: `Join ${center.name}`,
    paragraphs: [
      `${invitation.invitedByName} invited you to join ${center.name} on Invigil as a ${invitation.role}.`,
      ROLE_DESCRIPTIONS[invitation.role],
    ],
    details: [
      { label: 'Sign in as', value: invitation.email },
      { label: 'Expires', value: formatExamDateTime(invitation.expiresAt, center.timezone) },
    ],
    link: { label: 'View invitation', url },
    footer: "If you didn't expect this invitation, you can ignore this email.",
  };
}
