import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

const NAME = 'biometric-secret';

/** The system releases the secret only after its own prompt, so no flag in this app can stand in for a finger. */
function behindPrompt(authenticationPrompt: string): SecureStore.SecureStoreOptions {
  return {
    requireAuthentication: true,
    authenticationPrompt,
    keychainService: NAME,
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  };
}

export async function hasBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.getEnrolledLevelAsync()) === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
}

export function keepBiometricSecret(secret: string, prompt: string): Promise<void> {
  return SecureStore.setItemAsync(NAME, secret, behindPrompt(prompt));
}

/** A signer for one request, or nothing when the prompt is cancelled or the phone's fingerprints have changed. */
export async function unlockSigner(prompt: string): Promise<((text: string) => string) | undefined> {
  const secret = await SecureStore.getItemAsync(NAME, behindPrompt(prompt)).catch(() => null);
  return secret ? (text) => bytesToHex(hmac(sha256, utf8ToBytes(secret), utf8ToBytes(text))) : undefined;
}
