import { type Order, QueryTypes, type Sequelize, type Transaction } from 'sequelize';

import type { Repositories, Usage } from '../Repositories';
import { getRecord, getRecords, type Models } from './models';

const IDEA_ORDER: Order = [['id', 'DESC']];

const DELETE_UNREFERENCED_MEDIA = `
  WITH referenced AS MATERIALIZED (
    SELECT DISTINCT unnest(remote_keys) AS remote_key FROM ideas WHERE user_id = $userId
  )
  DELETE FROM media
  WHERE user_id = $userId
    AND retain_until <= $now
    AND (NOT is_complete OR remote_key NOT IN (SELECT remote_key FROM referenced))
  RETURNING id
`;

export function createLibraryRepositories(
  sequelize: Sequelize,
  { Idea, FolderList, Media }: Models,
  transaction?: Transaction,
): Pick<Repositories, 'ideas' | 'folderLists' | 'media'> {
  async function getUsage(tableName: 'ideas' | 'media', userId: string): Promise<Usage> {
    const [usage] = await sequelize.query<Usage>(
      `SELECT coalesce(sum(byte_count), 0)::float8 AS "byteCount", count(*)::int AS "recordCount"
       FROM ${tableName} WHERE user_id = $userId`,
      { bind: { userId }, type: QueryTypes.SELECT, transaction },
    );
    return usage!;
  }

  return {
    ideas: {
      async save(idea) {
        await Idea.upsert(idea, { returning: false, transaction });
      },
      async findByKey({ userId, collection, id }) {
        return getRecord(await Idea.findOne({ where: { userId, collection, id }, transaction }));
      },
      async listByIds({ userId, collection }, ids) {
        const where = { userId, collection, id: ids };
        return getRecords(await Idea.findAll({ where, order: IDEA_ORDER, transaction }));
      },
      async listSummaries({ userId, collection }) {
        const where = { userId, collection };
        const attributes = { exclude: ['json'] };
        return getRecords(
          await Idea.findAll({ where, attributes, order: IDEA_ORDER, transaction }),
        );
      },
      async deleteByKey({ userId, collection, id }) {
        await Idea.destroy({ where: { userId, collection, id }, transaction });
      },
      getUsage: (userId) => getUsage('ideas', userId),
    },

    folderLists: {
      async save(userId, json) {
        await FolderList.upsert({ userId, json }, { returning: false, transaction });
      },
      async findJson(userId) {
        return getRecord(await FolderList.findByPk(userId, { transaction }))?.json ?? null;
      },
    },

    media: {
      async save(media) {
        await Media.upsert(media, { transaction });
      },
      async listByKeys(userId, remoteKeys) {
        const where = { userId, remoteKey: remoteKeys };
        return getRecords(await Media.findAll({ where, transaction }));
      },
      async listIds(userId) {
        const rows = await Media.findAll({ where: { userId }, attributes: ['id'], transaction });
        return getRecords(rows).map(({ id }) => id);
      },
      async setRetention(ids, retainUntil) {
        await Media.update({ retainUntil }, { where: { id: ids }, transaction });
      },
      async deleteById(id) {
        await Media.destroy({ where: { id }, transaction });
      },
      async deleteUnreferenced(userId, now) {
        const rows = await sequelize.query<{ id: string }>(DELETE_UNREFERENCED_MEDIA, {
          bind: { userId, now },
          type: QueryTypes.SELECT,
          transaction,
        });
        return rows.map(({ id }) => id);
      },
      getUsage: (userId) => getUsage('media', userId),
    },
  };
}
