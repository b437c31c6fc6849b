import { hash, randomBytes } from 'node:crypto';

import { BACKENDS, setUpServer } from './support/backends';
import {
  downloadFile,
  getOffset,
  openUpload,
  putFile,
  putRange,
  sendFirstBytes,
} from './support/uploads';

const bytes = randomBytes(1000);
const otherBytes = randomBytes(1000);

describe.each(BACKENDS)('media on %s', (backend) => {
  const server = setUpServer(backend);
  let user;
  beforeEach(async () => {
    user = await server.createUser();
  });

  it.each(['head', 'get'])(
    'answers %s with 404 for a file that the storage truncated',
    async (method) => {
      await putFile(user, 'take', bytes);
      const [id] = await server.mediaStore.listFileIds(user.userId);
      await server.mediaStore.deleteFiles(user.userId, [id]);
      await server.mediaStore.createFile({ userId: user.userId, id });

      await user.api[method]('/media/take').expect(404);
    },
  );

  describe('a whole file', () => {
    it('is returned as it was sent', async () => {
      await putFile(user, 'take', bytes).expect(200, { receivedBytes: 1000, totalBytes: 1000 });

      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });

    it('may be sent without Content-Length', async () => {
      const upload = openUpload(user, 'take');
      upload.stream.write(bytes.subarray(0, 400));
      upload.stream.end(bytes.subarray(400));

      expect(await upload.status).toBe(200);
      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });

    it('is never served with the media type that the client named', async () => {
      await user.api.put('/media/page.html').type('html').send('<script></script>');

      await user.api.get('/media/page.html').expect('Content-Type', 'application/octet-stream');
    });

    it('stays readable while its replacement is incomplete', async () => {
      await putFile(user, 'take', bytes);

      await putRange(user, 'take', otherBytes, 0, 400);

      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });

    it('is not changed by an earlier upload that finishes later', async () => {
      const earlier = await sendFirstBytes(user, 'take', otherBytes, 400);
      await putFile(user, 'take', bytes).expect(200);

      earlier.stream.end(otherBytes.subarray(400));

      expect(await earlier.status).toBe(409);
      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });

    it('resumes after a broken connection', async () => {
      (await sendFirstBytes(user, 'take', bytes, 400)).stream.destroy();

      await putRange(user, 'take', bytes, await getOffset(user, 'take')).expect(200);

      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });
  });

  describe('after the first 400 bytes', () => {
    beforeEach(() => putRange(user, 'take', bytes, 0, 400).expect(202));

    it('reports the offset and the total', async () => {
      await user.api
        .head('/media/take')
        .expect('Upload-Offset', '400')
        .expect('Upload-Length', '1000');
    });

    it('does not serve the file', async () => {
      await user.api.get('/media/take').expect(404);
    });

    it.each([400, 300])('completes with the range from byte %i', async (start) => {
      await putRange(user, 'take', bytes, start).expect(200);

      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });

    it('refuses a range that leaves a gap', async () => {
      await putRange(user, 'take', bytes, 401).expect(409).expect('Upload-Offset', '400');
    });

    it('refuses a range with another total', async () => {
      await putRange(user, 'take', randomBytes(900), 400).expect(409).expect('Upload-Offset', '0');
    });

    it('accepts concurrent retries of the last range', async () => {
      await Promise.all(
        Array.from({ length: 5 }, () => putRange(user, 'take', bytes, 400).expect(200)),
      );

      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });

    it('keeps a complete file unchanged by a late range', async () => {
      await putRange(user, 'take', bytes, 400);

      await putRange(user, 'take', otherBytes, 400);

      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });

    it('asks for the last byte again if the process stopped before verification', async () => {
      const [id] = await server.mediaStore.listFileIds(user.userId);
      await server.mediaStore.writeFile({ userId: user.userId, id }, 0, [bytes]);

      expect(await getOffset(user, 'take')).toBe(999);
    });

    it.each([599, 601])(
      'refuses a chunked body of %i bytes for a range of 600',
      async (byteCount) => {
        const upload = openUpload(user, 'take', { 'Content-Range': 'bytes 400-999/1000' });
        upload.stream.write(randomBytes(byteCount));
        upload.stream.end();

        expect(await upload.status).toBe(400);
      },
    );
  });

  describe('Content-MD5', () => {
    it.each(['hex', 'base64'])('is accepted in %s', async (encoding) => {
      await putFile(user, 'take', bytes)
        .set('Content-MD5', hash('md5', bytes, encoding))
        .expect(200);
    });

    it('discards an upload that differs from the digest of its first request', async () => {
      await putRange(user, 'take', bytes, 0, 400).set('Content-MD5', hash('md5', bytes));

      await putRange(user, 'take', otherBytes, 400).expect(422);

      await user.api.head('/media/take').expect(404);
    });

    it('keeps the stored file when its replacement is damaged', async () => {
      await putFile(user, 'take', bytes);

      await putFile(user, 'take', otherBytes).set('Content-MD5', hash('md5', bytes)).expect(422);

      expect(await downloadFile(user, 'take')).toEqual(bytes);
    });
  });

  describe('Range', () => {
    beforeEach(() => putFile(user, 'take', bytes));

    it.each([
      ['bytes=10-19', 10, 19],
      ['bytes=990-', 990, 999],
      ['bytes=-5', 995, 999],
      ['bytes=900-5000', 900, 999],
    ])('answers %s with bytes %i to %i', async (range, start, end) => {
      const response = await user.api.get('/media/take').set('Range', range).expect(206);

      expect(response.headers['content-range']).toBe(`bytes ${start}-${end}/1000`);
      expect(response.body).toEqual(bytes.subarray(start, end + 1));
    });

    it('is refused past the end', async () => {
      await user.api.get('/media/take').set('Range', 'bytes=1000-').expect(416);
    });

    it('is ignored when If-Range names a replaced file', async () => {
      const { headers } = await user.api.head('/media/take');
      await putFile(user, 'take', otherBytes);

      await user.api
        .get('/media/take')
        .set({ Range: 'bytes=10-', 'If-Range': headers.etag })
        .expect(200);
    });
  });
});
