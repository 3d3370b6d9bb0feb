import { useState } from 'react';
import { useMembership } from '../../hooks/useMembership';
import type { Schemas } from '../../services/api/types';

/**
 * Returns the center that was selected when the form mounted. A revocation selects another center,
 * which must not receive the form's values.
 */
export function useFormCenter(): Schemas['TestCenter'] {
  const [center] = useState(useMembership().center);
  return center;
}
