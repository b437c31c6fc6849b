import type { Collection } from '../common/api/ideas';
import type { Store } from '../common/api/subscription';

export type UserRecord = { id: string; email: string; createdAt: Date };

export interface UserRepository {
  /** Inserts `user` unless its e-mail address is taken, and returns the stored user. */
  findOrCreate(user: UserRecord): Promise<UserRecord>;
  /** In a transaction, this also delays the user's deletion until the transaction ends. */
  findById(id: string): Promise<UserRecord | null>;
  findByEmail(email: string): Promise<UserRecord | null>;
  /** Also deletes the user's sessions, ideas, folders and media, and detaches their purchases. */
  deleteById(id: string): Promise<void>;
}

export type CodeRecord = { email: string; codeHash: string; guessCount: number; expiresAt: Date };

interface CodeRepository {
  /** Replaces the address's previous code. */
  save(code: CodeRecord): Promise<void>;
  /** Increments `guessCount` atomically and returns the updated record. */
  countGuess(email: string): Promise<CodeRecord | null>;
  /** Returns true to exactly one of several concurrent callers. */
  deleteByHash(email: string, codeHash: string): Promise<boolean>;
  deleteByEmail(email: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}

export type SessionRecord = { tokenHash: string; userId: string; expiresAt: Date };

interface SessionRepository {
  insert(session: SessionRecord): Promise<void>;
  findByHash(tokenHash: string): Promise<SessionRecord | null>;
  setExpiry(tokenHash: string, expiresAt: Date): Promise<void>;
  deleteByHash(tokenHash: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}

export type CollectionKey = { userId: string; collection: Collection };
export type IdeaKey = CollectionKey & { id: string };
type IdeaSummary = IdeaKey & {
  /** The idea's own `updatedAt`, as the client wrote it. */
  updatedAt: string;
  folderId: string | null;
  remoteKeys: string[];
  byteCount: number;
};
export type IdeaRecord = IdeaSummary & { json: string };

/** Lists are in descending order of `id`. */
export interface IdeaRepository {
  save(idea: IdeaRecord): Promise<void>;
  findByKey(key: IdeaKey): Promise<IdeaRecord | null>;
  listByIds(key: CollectionKey, ids: string[]): Promise<IdeaRecord[]>;
  listSummaries(key: CollectionKey): Promise<IdeaSummary[]>;
  deleteByKey(key: IdeaKey): Promise<void>;
  getUsage(userId: string): Promise<Usage>;
}

interface FolderListRepository {
  save(userId: string, json: string): Promise<void>;
  findJson(userId: string): Promise<string | null>;
}

/** A remote key has at most one complete file and one incomplete upload. */
export type MediaRecord = {
  /** Names the file in the media store. */
  id: string;
  userId: string;
  remoteKey: string;
  isComplete: boolean;
  /** The file's size. For an incomplete upload, the part of the quota that it reserves. */
  byteCount: number;
  /** Lower-case hex. For an incomplete upload, the value that the client declared. */
  md5: string | null;
  /** Until then, the record is kept although no idea refers to it. */
  retainUntil: Date;
};

export type Usage = { byteCount: number; recordCount: number };

export interface MediaRepository {
  save(media: MediaRecord): Promise<void>;
  listByKeys(userId: string, remoteKeys: string[]): Promise<MediaRecord[]>;
  listIds(userId: string): Promise<string[]>;
  setRetention(ids: string[], retainUntil: Date): Promise<void>;
  deleteById(id: string): Promise<void>;
  /** Deletes the incomplete or unreferenced records past `retainUntil`, and returns their ids. */
  deleteUnreferenced(userId: string, now: Date): Promise<string[]>;
  getUsage(userId: string): Promise<Usage>;
}

type PurchaseKey = {
  store: Store;
  /** Constant across renewals: Apple's `originalTransactionId` or Google's purchase token. */
  purchaseId: string;
};

export type PurchaseState = PurchaseKey & {
  /** `purchasedAt`, then `reportedAt`, orders the store's reports about one purchase. */
  purchasedAt: Date;
  reportedAt: Date;
  /** When access ends or ended, by expiry or refund. */
  expiresAt: Date;
  /** The store withdrew a signed proof that would otherwise still verify. */
  isRevoked: boolean;
};

export type PurchaseRecord = PurchaseState & { userId: string | null };

interface PurchaseRepository {
  save(purchase: PurchaseRecord): Promise<void>;
  findByKey(key: PurchaseKey): Promise<PurchaseRecord | null>;
  listByUser(userId: string): Promise<PurchaseRecord[]>;
  deleteByKey(key: PurchaseKey): Promise<void>;
  deleteUnowned(expiredBefore: Date): Promise<void>;
}

export type Repositories = {
  users: UserRepository;
  codes: CodeRepository;
  sessions: SessionRepository;
  ideas: IdeaRepository;
  folderLists: FolderListRepository;
  media: MediaRepository;
  purchases: PurchaseRepository;
};
