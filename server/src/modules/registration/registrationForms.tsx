import type { VNode } from 'preact';
import { renderPage } from '../../pages/renderPage.js';
import { formatExamDateTime } from '../../utils/time.js';
import { PROVISIONAL_DATE_PARAGRAPH } from '../candidateMail/candidateMailContent.js';
import { ID_DOCUMENT_LABELS } from '../candidates/idDocument.js';
import { getRegistrationUrl, REGISTRATION_CODE_LENGTH } from '../candidates/registrationCode.js';
import { ExamDetails, FormField } from './pageComponents.js';
import type { CandidateDescription } from './registrationLookup.js';
import type { RegistrationFormValues } from './registrationSchemas.js';

const CODE_INPUT_ATTRIBUTES = {
  autocomplete: 'off',
  autocorrect: 'off',
  autocapitalize: 'characters',
  spellcheck: false,
} as const;

const UNKNOWN_CODE_MESSAGE =
  "We can't find this code. Check it against your latest invitation, or ask your test center.";

interface RegistrationFieldsProps {
  values: RegistrationFormValues;
  fieldErrors: Record<string, string>;
}

/** The Content Security Policy allows only same-origin forms, and the host can have aliases. */
function getFormAction(url: string): string {
  return new URL(url).pathname;
}

export function renderCodeForm(publicUrl: string, unknownCode?: string): string {
  return renderPage(
    'Register for your exam',
    <>
      <p>Enter the registration code from your invitation email.</p>
      <form method="get" action={getFormAction(`${publicUrl}/register`)}>
        <FormField
          name="code"
          label="Registration code"
          hint={`${REGISTRATION_CODE_LENGTH} letters and digits, in groups of four.`}
          error={unknownCode === undefined ? undefined : UNKNOWN_CODE_MESSAGE}
        >
          {attributes => <input {...attributes} {...CODE_INPUT_ATTRIBUTES} value={unknownCode} />}
        </FormField>
        <button>Continue</button>
      </form>
    </>,
  );
}

function RegistrationFields({ values, fieldErrors }: RegistrationFieldsProps): VNode {
  // An invalid value can be a whole ID number, so it is not echoed. The input has no `maxlength`,
  // which would keep the first 4 characters of a pasted number.
  const idDocLast4 = fieldErrors.idDocLast4 ? '' : values.idDocLast4;
  return (
    <>
      <FormField
        name="name"
        label="Full name"
        hint="As it appears on your ID."
        error={fieldErrors.name}
      >
        {attributes => <input {...attributes} autocomplete="name" dir="auto" value={values.name} />}
      </FormField>
      <FormField
        name="idDocType"
        label="ID document"
        hint="The one that you'll bring to the exam."
        error={fieldErrors.idDocType}
      >
        {attributes => (
          <select {...attributes} value={values.idDocType}>
            <option value="">Choose</option>
            {Object.entries(ID_DOCUMENT_LABELS).map(([value, label]) => (
              <option value={value}>{label}</option>
            ))}
          </select>
        )}
      </FormField>
      <FormField
        name="idDocLast4"
        label="Last 4 characters of its number"
        hint="We never ask for the whole number."
        error={fieldErrors.idDocLast4}
      >
        {attributes => <input {...attributes} {...CODE_INPUT_ATTRIBUTES} value={idDocLast4} />}
      </FormField>
    </>
  );
}

function InvitationSummary({ description }: { description: CandidateDescription }): VNode {
  const { exam, center } = description;
  const deadline = formatExamDateTime(exam.registrationDeadline, center.timezone);
  return (
    <>
      <p>
        {center.name} has invited you. Register by <strong>{deadline}</strong>.
      </p>
      {exam.status === 'pending_approval' && <p>{PROVISIONAL_DATE_PARAGRAPH}</p>}
      <ExamDetails description={description} />
    </>
  );
}

/** With `fieldErrors`, the page omits the exam's details so that the errors fit a phone's screen. */
export function renderRegistrationForm(
  publicUrl: string,
  description: CandidateDescription,
  values: RegistrationFormValues,
  fieldErrors?: Record<string, string>,
): string {
  const registrationUrl = getRegistrationUrl(publicUrl, description.candidate.registrationCode);
  return renderPage(
    'Register for your exam',
    <>
      {fieldErrors ? (
        <p role="alert">You're not registered yet. Check what is marked below.</p>
      ) : (
        <InvitationSummary description={description} />
      )}
      <form method="post" action={getFormAction(registrationUrl)} novalidate>
        <RegistrationFields values={values} fieldErrors={fieldErrors ?? {}} />
        <button>Register</button>
      </form>
    </>,
  );
}
