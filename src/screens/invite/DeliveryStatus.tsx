// STUB
import type { Schemas } from '../../services/api/types';

export default function DeliveryStatus(_props: { exam: Schemas['Exam'] }): null {
  return null;
}
