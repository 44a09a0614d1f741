/** The web build confirms with the PIN. */
export async function hasBiometrics(): Promise<boolean> {
  return false;
}

export async function keepBiometricSecret(): Promise<void> {
  throw new Error('A browser cannot keep a secret behind a biometric prompt');
}

export async function unlockSigner(): Promise<undefined> {
  return undefined;
}
