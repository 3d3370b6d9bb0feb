// STUB
import type { Schemas } from '../../services/api/types';

export default function AssignVouchersSwitch(_props: {
  exam: Schemas['Exam'];
  candidateCount: number;
  value: boolean;
  onChange(value: boolean): void;
}): null {
  return null;
}
