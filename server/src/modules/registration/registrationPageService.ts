import type { PublicContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import type { FileResponse } from '../../http/fileResponse.js';
import { getFieldErrors } from '../../http/validation.js';
import { renderCodeForm, renderRegistrationForm } from './registrationForms.js';
import {
  findCandidateByCode,
  getRegistrationState,
  lockCandidateByCode,
} from './registrationLookup.js';
import { registrationSchema, type RegistrationFormValues } from './registrationSchemas.js';
import { storeRegistration } from './registrationService.js';
import { renderStatusPage } from './registrationStatusPage.js';

export async function getRegistrationPage(
  { db, clock, config }: PublicContext,
  codeText: string | undefined,
): Promise<FileResponse> {
  if (codeText === undefined) {
    return { content: renderCodeForm(config.PUBLIC_URL) };
  }
  const description = await findCandidateByCode(db, codeText);
  if (!description) {
    return { status: 404, content: renderCodeForm(config.PUBLIC_URL, codeText) };
  }
  const state = getRegistrationState(description, clock.now());
  if (state !== 'open') {
    return { content: renderStatusPage(state, description) };
  }
  const values = { name: description.candidate.name, idDocType: '', idDocLast4: '' };
  return { content: renderRegistrationForm(config.PUBLIC_URL, description, values) };
}

export function submitRegistrationForm(
  { db, clock, config }: PublicContext,
  codeText: string,
  values: RegistrationFormValues,
): Promise<FileResponse> {
  return runInTransaction(db, async tx => {
    const description = await lockCandidateByCode(tx, codeText);
    if (!description) {
      return { status: 404, content: renderCodeForm(config.PUBLIC_URL, codeText) };
    }
    const state = getRegistrationState(description, clock.now());
    if (state !== 'open') {
      // The browser shows the second response of a double submit, so that one must succeed too.
      const status = state === 'registered' ? 200 : 409;
      return { status, content: renderStatusPage(state, description) };
    }
    const { data: registration, error } = registrationSchema.safeParse(values);
    if (error) {
      const fieldErrors = getFieldErrors(error);
      const content = renderRegistrationForm(config.PUBLIC_URL, description, values, fieldErrors);
      return { status: 422, content };
    }
    const origin = { now: clock.now(), actorName: null };
    const updatedDescription = await storeRegistration(tx, description, registration, origin);
    return { content: renderStatusPage('registered', updatedDescription) };
  });
}
