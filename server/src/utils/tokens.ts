import { createHash, randomBytes, randomInt } from 'node:crypto';

// Crockford's alphabet omits I, L, O and U, which are easy to misread.
const BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function generateBase32Code(length: number): string {
  return Array.from({ length }, () => BASE32_ALPHABET[randomInt(BASE32_ALPHABET.length)]).join('');
}

/** Example: "7K2M-9QXD-4HNP". */
export function formatCodeInGroups(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
