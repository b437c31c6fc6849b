import { accountResponseSchema } from '../../common/api/account';
import { verifyResponseSchema } from '../../common/api/auth';
import { createSmtpMailer } from '../../server/mail/smtpMailer';
import { BACKENDS, createEmail, MAIL_FROM, setUpServer } from './support/backends';
import { startSmtpInbox } from './support/smtpInbox';

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const repeatConcurrently = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, sendRequest));
const countStatus = (responses, expected) =>
  responses.filter(({ status }) => status === expected).length;

describe.each(BACKENDS)('sign-in on %s', (backend) => {
  const server = setUpServer(backend);
  const postEmail = (address) => server.guest.post('/auth/request-code').send({ email: address });
  const verifyCode = (code) => server.guest.post('/auth/verify').send({ email, code });
  let email;
  beforeEach(() => {
    email = createEmail();
  });

  it('creates an account from the code that arrives by SMTP', async () => {
    const response = await verifyCode(await server.requestCode(email)).expect(200);
    const { token, userId } = verifyResponseSchema.parse(response.body);

    const { body } = await server.createClient(token).get('/account').expect(200);

    expect(accountResponseSchema.parse(body)).toMatchObject({ userId, email, syncActive: false });
  });

  it('mails the normalised address from MAIL_FROM', async () => {
    await postEmail(` ${email.toUpperCase()} `).expect(204);

    expect(server.inbox.getMail(email)).toMatchObject({ sender: MAIL_FROM, recipients: [email] });
  });

  it('returns the existing account on a later sign-in', async () => {
    const { userId } = await server.createUser({ email });

    const { body } = await verifyCode(await server.requestCode(email));

    expect(body.userId).toBe(userId);
  });

  it('answers a code request alike for known and unknown addresses', async () => {
    await server.createUser({ email });

    const [known, unknown] = await Promise.all([postEmail(email), postEmail(createEmail())]);

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it.each([
    [599, 200],
    [600, 400],
  ])('answers a code that is %i s old with %i', async (seconds, expectedStatus) => {
    const code = await server.requestCode(email);
    server.advanceClock({ seconds });

    await verifyCode(code).expect(expectedStatus);
  });

  it('accepts a code once among concurrent requests', async () => {
    const code = await server.requestCode(email);

    const responses = await repeatConcurrently(5, () => verifyCode(code));

    expect(countStatus(responses, 200)).toBe(1);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (guessCount, expectedStatus) => {
    const code = await server.requestCode(email);
    await repeatConcurrently(guessCount, () => verifyCode(getWrongCode(code)).expect(400));

    await verifyCode(code).expect(expectedStatus);
  });

  it('compares only five of many concurrent guesses', async () => {
    const wrongCode = getWrongCode(await server.requestCode(email));

    const responses = await repeatConcurrently(30, () => verifyCode(wrongCode));

    expect(responses.filter(({ body }) => body.message.includes("isn't right"))).toHaveLength(5);
  });

  it("refuses another address's code", async () => {
    await verifyCode(await server.requestCode(createEmail())).expect(400);
  });

  describe('a code request while the SMTP server is down', () => {
    async function createUnreachableMailer() {
      const stoppedInbox = await startSmtpInbox();
      await stoppedInbox.stop();
      return createSmtpMailer(stoppedInbox.url, MAIL_FROM);
    }

    it('leaves the previous code valid', async () => {
      const code = await server.requestCode(email);
      await server.restartApp({ mailer: await createUnreachableMailer() });

      await postEmail(email).expect(503);

      await verifyCode(code).expect(200);
    });

    it("does not count against the e-mail address's limit", async () => {
      const mailer = await createUnreachableMailer();
      await server.restartApp({ mailer, settings: { hourlyCodesPerEmail: 1 } });
      await postEmail(email);

      await postEmail(email).expect(503);
    });
  });

  it('revokes only the token that signs out', async () => {
    const phone = await server.createUser({ email });
    const tablet = await server.createUser({ email });

    await phone.api.post('/auth/sign-out').expect(204);

    await phone.api.get('/account').expect(401);
    await tablet.api.get('/account').expect(200);
  });

  it('expires a token after a year without use', async () => {
    const user = await server.createUser();
    server.advanceClock({ days: 366 });

    await user.api.get('/account').expect(401);
  });

  it('extends the expiry of a token in use', async () => {
    const user = await server.createUser();
    server.advanceClock({ days: 300 });
    await user.api.get('/account');
    server.advanceClock({ days: 300 });

    await user.api.get('/account').expect(200);
  });

  describe('rate limits', () => {
    const postFrom = (address) => postEmail(createEmail()).set('X-Forwarded-For', address);

    it('limits concurrent code requests for one e-mail address', async () => {
      await server.restartApp({ settings: { hourlyCodesPerEmail: 5 } });

      const responses = await repeatConcurrently(12, () => postEmail(email));

      expect([countStatus(responses, 204), countStatus(responses, 429)]).toEqual([5, 7]);
    });

    it('says when to retry', async () => {
      await server.restartApp({ settings: { hourlyCodesPerEmail: 1 } });
      await postEmail(email);

      const { headers, body } = await postEmail(email).expect(429);

      expect(Number(headers['retry-after'])).toBeGreaterThan(3000);
      expect(body.message).toMatch(/^Too many attempts\. Try again in (\d+ minutes|1 hour)\.$/);
    });

    it.each([
      ['192.0.2.1', '192.0.2.1', 429],
      ['192.0.2.2', '192.0.2.3', 204],
      ['::ffff:192.0.2.4', '::ffff:192.0.2.5', 204],
      ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
      ['198.51.100.1, 192.0.2.6', '198.51.100.2, 192.0.2.6', 429],
    ])(
      'behind a proxy, after client %s, answers %s with %i',
      async (first, second, expectedStatus) => {
        await server.restartApp({ settings: { hourlyCodesPerClient: 1, trustedProxyCount: 1 } });
        await postFrom(first).expect(204);

        await postFrom(second).expect(expectedStatus);
      },
    );

    it('ignores X-Forwarded-For by default', async () => {
      await server.restartApp({ settings: { hourlyCodesPerClient: 1 } });
      await postFrom('203.0.113.1');

      await postFrom('203.0.113.2').expect(429);
    });
  });
});
