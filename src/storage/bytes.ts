/** Returns one character a byte, and fewer than `byteCount` at the end of `bytes`. */
export function readAscii(bytes: Uint8Array, offset: number, byteCount: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + byteCount));
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
