export interface SignedRequest {
  method: string;
  path: string;
  requestId: string;
  /** The body exactly as it is sent, or '' when there is none. */
  body: string;
}

/** What a biometric signature covers: `X-Signature` is the hex HMAC-SHA256 of this text under the enrolled secret. */
export function signedText({ method, path, requestId, body }: SignedRequest): string {
  return `${method.toUpperCase()}\n${path}\n${requestId.toLowerCase()}\n${body}`;
}
