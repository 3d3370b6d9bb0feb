import { emailSchema, MAX_NAME_LENGTH } from '../../../http/schemas.js';

/** A replacement or control character, an unpaired surrogate, or UTF-8 decoded as Latin-1. */
const GARBLED_TEXT_PATTERN = /[\uFFFD\p{Control}\p{Surrogate}]|Ã[\u00A1-\u00BF]/u;
/** Mail servers can accept these forms, but in a list they are typing errors or separators. */
const UNLIKELY_ADDRESS_PATTERN = /^\W|[/=|]|\.[.@]/;
const SPREADSHEET_ERROR_PATTERN = /#(N\/A|REF!|NAME\?|VALUE!)/;

export function findEmailProblem(email: string): string | undefined {
  if (email === '') {
    return 'This line has no email address';
  }
  if (!email.includes('@')) {
    return 'This email address has no @';
  }
  if (email.indexOf('@') !== email.lastIndexOf('@')) {
    return 'This email address has more than one @';
  }
  if (email.includes(' ')) {
    return 'This email address has a space';
  }
  if (/\P{ASCII}/u.test(email)) {
    return 'This email address has an accent or a special character';
  }
  return emailSchema.safeParse(email).success && !UNLIKELY_ADDRESS_PATTERN.test(email)
    ? undefined
    : 'This email address is incomplete or mistyped';
}

export function findNameProblem(name: string): string | undefined {
  if (name === '' || name.includes('@')) {
    return 'This line has no name';
  }
  if (name.length > MAX_NAME_LENGTH) {
    return `This name has more than ${MAX_NAME_LENGTH} characters`;
  }
  if (SPREADSHEET_ERROR_PATTERN.test(name)) {
    return 'This name is a spreadsheet error';
  }
  return GARBLED_TEXT_PATTERN.test(name) ? 'This name has garbled characters' : undefined;
}
