// Hermes implements both natively, but React Native's types omit them.
declare const atob: (base64: string) => string;
declare const btoa: (latin1Text: string) => string;

/** Returns one character per byte, without the per-byte loop that a `Uint8Array` needs on Hermes. */
export function decodeBase64Text(base64: string): string {
  return atob(base64);
}

export function encodeBase64Text(latin1Text: string): string {
  return btoa(latin1Text);
}
