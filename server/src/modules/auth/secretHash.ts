import argon2 from 'argon2';

// OWASP's Argon2id baseline. The library's default takes 64 MiB per concurrent sign-in.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Hashes a password or sign-in code. NFKC makes the result independent of the keyboard. */
export function hashSecret(secret: string): Promise<string> {
  return argon2.hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `secretHash`, so timing does not reveal whether an account exists. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }
  return argon2.verify(secretHash, secret.normalize('NFKC'));
}
