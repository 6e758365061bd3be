/** A 128-bit AES key as 32 upper-case hexadecimal digits. */
export type RecoveryCode = string;

export const RECOVERY_CODE_LENGTH = 32;
const KEY_LENGTH = RECOVERY_CODE_LENGTH / 2;

// Letters that a code never contains, mapped to the digits that they resemble in handwriting.
const lookalikeDigits: Record<string, string> = { O: '0', I: '1', L: '1', Z: '2', S: '5', G: '6' };

export function generateRecoveryCode(): RecoveryCode {
  const key = crypto.getRandomValues(new Uint8Array(KEY_LENGTH));
  return Array.from(key, (byte) => byte.toString(16).padStart(2, '0').toUpperCase()).join('');
}

export function splitRecoveryCode(recoveryCode: RecoveryCode): string[] {
  return recoveryCode.match(/.{4}/g) ?? [];
}

/** Ignores letter case, spaces and punctuation, and corrects lookalike letters. */
export function normaliseRecoveryCode(typedText: string): string {
  return typedText
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/[G-Z]/g, (letter) => lookalikeDigits[letter] ?? letter);
}

export function isRecoveryCode(text: string): boolean {
  return text.length === RECOVERY_CODE_LENGTH && /^[0-9A-F]+$/.test(text);
}

export function decodeRecoveryCode(recoveryCode: RecoveryCode): Uint8Array {
  return Uint8Array.from(recoveryCode.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}
