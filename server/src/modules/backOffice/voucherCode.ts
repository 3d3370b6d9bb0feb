import { formatCodeInGroups, generateBase32Code } from '../../utils/tokens.js';

const RANDOM_CODE_LENGTH = 8;

/** Example: "ITSE-7K2M-9QXD". */
export function generateVoucherCode(productCode: string): string {
  return `${productCode}-${formatCodeInGroups(generateBase32Code(RANDOM_CODE_LENGTH))}`;
}
