import { BACKENDS, createEmail, setUpServer } from './support/backends';
import { createDocument, putIdea } from './support/documents';
import { putFile, sendFirstBytes } from './support/uploads';

describe.each(BACKENDS)('account deletion on %s', (backend) => {
  const server = setUpServer(backend);
  let user;
  beforeEach(async () => {
    user = await server.createUser();
    await putFile(user, 'take', Buffer.alloc(10));
  });

  it('signs out every device', async () => {
    const tablet = await server.createUser({ email: user.email });

    await user.api.delete('/account').expect(204);

    await tablet.api.get('/account').expect(401);
  });

  it('leaves nothing to a new account with the same address', async () => {
    await putIdea(user, createDocument());
    await user.api.delete('/account');

    const newUser = await server.createUser({ email: user.email });

    await newUser.api.get('/backup/ideas/versions').expect({ versions: [] });
  });

  it('leaves no file, even of an upload in progress', async () => {
    const upload = await sendFirstBytes(user, 'late', Buffer.alloc(1000), 400);

    await user.api.delete('/account').expect(204);
    upload.stream.end(Buffer.alloc(600));
    await upload.status;

    expect(await server.mediaStore.listUserIds()).not.toContain(user.userId);
  });

  describe('on the web page', () => {
    const submitForm = (fields) => server.guest.post('/delete-account').type('form').send(fields);

    async function confirmDeletion(email, fields = {}) {
      await submitForm({ email }).expect(200, /Check your e-mail/);
      const code = server.inbox.getCode(email);
      return submitForm({ step: 'confirm', email, code, confirmation: 'DELETE', ...fields });
    }

    it('starts with a form for the address', async () => {
      await server.guest.get('/delete-account').expect(200, /<label for="email">E-mail address/);
    });

    it('says in the mail that the code deletes the account', async () => {
      await submitForm({ email: user.email });

      expect(server.inbox.getMail(user.email).source).toContain('delete your Sixteens account');
    });

    it('deletes the account and its files', async () => {
      const { text } = await confirmDeletion(user.email);

      expect(text).toContain('Account deleted');
      await user.api.get('/account').expect(401);
      expect(await server.mediaStore.listUserIds()).not.toContain(user.userId);
    });

    it.each([
      ['confirmation', { confirmation: 'yes' }],
      ['code', { code: '12' }],
    ])('keeps the account and marks an invalid %s', async (field, fields) => {
      const { text } = await confirmDeletion(user.email, fields);

      expect(text).toMatch(new RegExp(`<input id="${field}"[^>]*aria-invalid`));
      await user.api.get('/account').expect(200);
    });

    it("keeps the account when the code is another address's", async () => {
      await confirmDeletion(createEmail(), { email: user.email });

      await user.api.get('/account').expect(200);
    });

    it('tells the owner of an address that it has no account', async () => {
      expect((await confirmDeletion(createEmail())).text).toContain('No account to delete');
    });

    it('escapes what the user typed', async () => {
      await submitForm({ email: '"><script>' }).expect(400, /value="&quot;&gt;&lt;script&gt;"/);
    });
  });
});
