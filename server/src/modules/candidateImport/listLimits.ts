import { ValidationError } from '../../http/errors.js';
import { formatCount } from '../../utils/text.js';

export const MAX_LIST_ROWS = 2000;
export const TOO_MANY_ROWS_MESSAGE = `This list is too long. The limit is ${formatCount(MAX_LIST_ROWS, 'row')}.`;

export class TooManyRowsError extends ValidationError {
  constructor() {
    super('too_many_rows', TOO_MANY_ROWS_MESSAGE);
  }
}
