import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';

export async function waitUntil(isSatisfied) {
  while (!(await isSatisfied())) await setTimeout(10);
}

export function putFile(user, remoteKey, bytes) {
  return user.api.put(`/media/${remoteKey}`).type('application/octet-stream').send(bytes);
}

/** Sends `bytes` from `start` up to but not including `end`. */
export function putRange(user, remoteKey, bytes, start, end = bytes.length) {
  const contentRange = `bytes ${start}-${end - 1}/${bytes.length}`;
  return putFile(user, remoteKey, bytes.subarray(start, end)).set('Content-Range', contentRange);
}

export async function downloadFile(user, remoteKey) {
  return (await user.api.get(`/media/${remoteKey}`).expect(200)).body;
}

export async function getOffset(user, remoteKey) {
  return Number((await user.api.head(`/media/${remoteKey}`)).headers['upload-offset']);
}

/** Opens a PUT whose body the test writes. `status` resolves to null if the connection breaks. */
export function openUpload(user, remoteKey, headers = {}) {
  const stream = request(`${user.url}/media/${remoteKey}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${user.token}`, ...headers },
  });
  const status = new Promise((resolve) => {
    stream.on('response', (response) => resolve(response.resume().statusCode));
    stream.on('error', () => resolve(null));
  });
  return { stream, status };
}

/** Starts a whole-file upload, and returns once the server has stored its first `sentBytes`. */
export async function sendFirstBytes(user, remoteKey, bytes, sentBytes) {
  const upload = openUpload(user, remoteKey, { 'Content-Length': bytes.length });
  upload.stream.write(bytes.subarray(0, sentBytes));
  await waitUntil(async () => (await getOffset(user, remoteKey)) === sentBytes);
  return upload;
}
