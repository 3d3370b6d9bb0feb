import { formatCodeInGroups, generateBase32Code } from '../../utils/tokens.js';

export const REGISTRATION_CODE_LENGTH = 12;

export function generateRegistrationCode(): string {
  return generateBase32Code(REGISTRATION_CODE_LENGTH);
}

export function getRegistrationUrl(publicUrl: string, registrationCode: string): string {
  return `${publicUrl}/register/${formatCodeInGroups(registrationCode)}`;
}
