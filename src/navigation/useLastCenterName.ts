import { useState } from 'react';

/** Returns `centerName`, or its last defined value in this session. */
export function useLastCenterName(
  isSignedIn: boolean,
  centerName: string | undefined,
): string | undefined {
  const [storedName, setStoredName] = useState(centerName);
  const lastCenterName = isSignedIn ? (centerName ?? storedName) : undefined;
  if (lastCenterName !== storedName) {
    setStoredName(lastCenterName);
  }
  return lastCenterName;
}
