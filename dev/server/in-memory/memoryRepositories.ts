import type {
  CodeRecord,
  CollectionKey,
  IdeaRecord,
  MediaRecord,
  PurchaseRecord,
  Repositories,
  SessionRecord,
  Usage,
  UserRecord,
} from '../../../server/Repositories';
import { Table } from './Table';

function sumUsage(rows: { byteCount: number }[]): Usage {
  return { byteCount: rows.reduce((sum, row) => sum + row.byteCount, 0), recordCount: rows.length };
}

export function createMemoryRepositories(): Repositories {
  const users = new Table<UserRecord>(['id']);
  const codes = new Table<CodeRecord>(['email']);
  const sessions = new Table<SessionRecord>(['tokenHash']);
  const ideas = new Table<IdeaRecord>(['userId', 'collection', 'id']);
  const folderLists = new Table<{ userId: string; json: string }>(['userId']);
  const media = new Table<MediaRecord>(['id']);
  const purchases = new Table<PurchaseRecord>(['store', 'purchaseId']);

  function listIdeas({ userId, collection }: CollectionKey): IdeaRecord[] {
    return ideas
      .listRows({ userId, collection })
      .sort((first, second) => (first.id < second.id ? 1 : -1));
  }

  return {
    users: {
      async findOrCreate(user) {
        const stored = users.findRow({ email: user.email }) ?? user;
        users.saveRow(stored);
        return stored;
      },
      findById: async (id) => users.findRow({ id }),
      findByEmail: async (email) => users.findRow({ email }),
      async deleteById(userId) {
        users.deleteRows({ id: userId });
        for (const table of [sessions, ideas, folderLists, media]) table.deleteRows({ userId });
        purchases.updateRows({ userId }, { userId: null });
      },
    },
    codes: {
      save: async (code) => codes.saveRow(code),
      async countGuess(email) {
        const code = codes.findRow({ email });
        if (code) codes.saveRow({ ...code, guessCount: code.guessCount + 1 });
        return codes.findRow({ email });
      },
      async deleteByHash(email, codeHash) {
        const code = codes.findRow({ email, codeHash });
        codes.deleteRows({ email, codeHash });
        return code !== null;
      },
      deleteByEmail: async (email) => codes.deleteRows({ email }),
      deleteExpired: async (now) => codes.deleteRows((code) => code.expiresAt <= now),
    },
    sessions: {
      insert: async (session) => sessions.saveRow(session),
      findByHash: async (tokenHash) => sessions.findRow({ tokenHash }),
      setExpiry: async (tokenHash, expiresAt) => sessions.updateRows({ tokenHash }, { expiresAt }),
      deleteByHash: async (tokenHash) => sessions.deleteRows({ tokenHash }),
      deleteExpired: async (now) => sessions.deleteRows((session) => session.expiresAt <= now),
    },
    ideas: {
      save: async (idea) => ideas.saveRow(idea),
      findByKey: async ({ userId, collection, id }) => ideas.findRow({ userId, collection, id }),
      listByIds: async (key, ids) => listIdeas(key).filter(({ id }) => ids.includes(id)),
      listSummaries: async (key) => listIdeas(key),
      deleteByKey: async ({ userId, collection, id }) =>
        ideas.deleteRows({ userId, collection, id }),
      getUsage: async (userId) => sumUsage(ideas.listRows({ userId })),
    },
    folderLists: {
      save: async (userId, json) => folderLists.saveRow({ userId, json }),
      findJson: async (userId) => folderLists.findRow({ userId })?.json ?? null,
    },
    media: {
      save: async (record) => media.saveRow(record),
      listByKeys: async (userId, remoteKeys) =>
        media.listRows({ userId }).filter(({ remoteKey }) => remoteKeys.includes(remoteKey)),
      listIds: async (userId) => media.listRows({ userId }).map(({ id }) => id),
      setRetention: async (ids, retainUntil) =>
        media.updateRows(({ id }) => ids.includes(id), { retainUntil }),
      deleteById: async (id) => media.deleteRows({ id }),
      async deleteUnreferenced(userId, now) {
        const referencedKeys = new Set(
          ideas.listRows({ userId }).flatMap((idea) => idea.remoteKeys),
        );
        const ids = media
          .listRows({ userId })
          .filter((record) => record.retainUntil <= now)
          .filter((record) => !record.isComplete || !referencedKeys.has(record.remoteKey))
          .map(({ id }) => id);
        media.deleteRows(({ id }) => ids.includes(id));
        return ids;
      },
      getUsage: async (userId) => sumUsage(media.listRows({ userId })),
    },
    purchases: {
      save: async (purchase) => purchases.saveRow(purchase),
      findByKey: async ({ store, purchaseId }) => purchases.findRow({ store, purchaseId }),
      listByUser: async (userId) => purchases.listRows({ userId }),
      deleteByKey: async ({ store, purchaseId }) => purchases.deleteRows({ store, purchaseId }),
      deleteUnowned: async (expiredBefore) =>
        purchases.deleteRows(
          ({ userId, expiresAt }) => userId === null && expiresAt < expiredBefore,
        ),
    },
  };
}
