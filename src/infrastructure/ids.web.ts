// randomUUID throws on a plain-http page other than localhost, such as a phone's browser on the same Wi-Fi.
export const newId = (): string =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
