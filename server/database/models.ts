import { DataTypes, type Model, type ModelStatic, type Sequelize } from 'sequelize';

import type {
  CodeRecord,
  IdeaRecord,
  MediaRecord,
  PurchaseRecord,
  SessionRecord,
  UserRecord,
} from '../Repositories';

const { ARRAY, BIGINT, BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

type ModelOf<Attributes extends object> = ModelStatic<Model<Attributes>>;

export type Models = {
  User: ModelOf<UserRecord>;
  Code: ModelOf<CodeRecord>;
  Session: ModelOf<SessionRecord>;
  Idea: ModelOf<IdeaRecord>;
  FolderList: ModelOf<{ userId: string; json: string }>;
  Media: ModelOf<MediaRecord>;
  Purchase: ModelOf<PurchaseRecord>;
};

/** The migrations own constraints and indexes. */
export function defineModels(sequelize: Sequelize): Models {
  return {
    User: sequelize.define('users', {
      id: { type: UUID, primaryKey: true },
      email: TEXT,
      createdAt: DATE,
    }),
    Code: sequelize.define('codes', {
      email: { type: TEXT, primaryKey: true },
      codeHash: TEXT,
      guessCount: INTEGER,
      expiresAt: DATE,
    }),
    Session: sequelize.define('sessions', {
      tokenHash: { type: TEXT, primaryKey: true },
      userId: UUID,
      expiresAt: DATE,
    }),
    Idea: sequelize.define('ideas', {
      userId: { type: UUID, primaryKey: true },
      collection: { type: TEXT, primaryKey: true },
      id: { type: UUID, primaryKey: true },
      updatedAt: TEXT,
      folderId: TEXT,
      remoteKeys: ARRAY(TEXT),
      byteCount: INTEGER,
      json: TEXT,
    }),
    FolderList: sequelize.define('folder_lists', {
      userId: { type: UUID, primaryKey: true },
      json: TEXT,
    }),
    Media: sequelize.define('media', {
      id: { type: UUID, primaryKey: true },
      userId: UUID,
      remoteKey: TEXT,
      isComplete: BOOLEAN,
      byteCount: {
        type: BIGINT,
        // pg returns a bigint as a string.
        get() {
          return Number(this.getDataValue('byteCount'));
        },
      },
      md5: TEXT,
      retainUntil: DATE,
    }),
    Purchase: sequelize.define('purchases', {
      store: { type: TEXT, primaryKey: true },
      purchaseId: { type: TEXT, primaryKey: true },
      userId: UUID,
      purchasedAt: DATE,
      reportedAt: DATE,
      expiresAt: DATE,
      isRevoked: BOOLEAN,
    }),
  };
}

export function getRecord<Attributes extends object>(
  row: Model<Attributes> | null,
): Attributes | null {
  return row && row.get();
}

export function getRecords<Attributes extends object>(rows: Model<Attributes>[]): Attributes[] {
  return rows.map((row) => row.get());
}
