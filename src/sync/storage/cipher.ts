import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, randomBytes } from '@noble/ciphers/utils.js';

// Hermes provides both; React Native's type declarations omit them.
declare function atob(base64: string): string;
declare function btoa(latin1: string): string;

const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
/** Keeps the argument list of `String.fromCharCode` far below the engine's limit. */
const CHUNK_BYTE_COUNT = 8192;

function encodeLatin1(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let index = 0; index < bytes.length; index += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(index, index + CHUNK_BYTE_COUNT);
    text += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return text;
}

/** JSON with `\uXXXX` escapes is ASCII, so reading it back needs no TextDecoder. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uFFFF]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns a random AES-256 key in base64. */
export function generateSecretKey(): string {
  return btoa(decodeLatin1(randomBytes(KEY_BYTE_COUNT)));
}

/** AES-GCM over JSON. `name` is authenticated, so a value cannot be moved to another storage key. */
export class Cipher {
  private readonly key: Uint8Array;

  constructor(secretKey: string) {
    this.key = encodeLatin1(atob(secretKey));
  }

  encryptValue(name: string, value: unknown): string {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const ciphertext = gcm(this.key, nonce, encodeLatin1(name)).encrypt(
      encodeLatin1(toAsciiJson(value)),
    );
    return btoa(decodeLatin1(concatBytes(nonce, ciphertext)));
  }

  /** Throws when `encrypted` is damaged or belongs to another key or name. */
  decryptValue(name: string, encrypted: string): unknown {
    const bytes = encodeLatin1(atob(encrypted));
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    const plaintext = gcm(this.key, nonce, encodeLatin1(name)).decrypt(
      bytes.subarray(NONCE_BYTE_COUNT),
    );
    return JSON.parse(decodeLatin1(plaintext));
  }
}
