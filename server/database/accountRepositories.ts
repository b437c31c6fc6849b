import { literal, Op, type Transaction } from 'sequelize';

import type { Repositories } from '../Repositories';
import { getRecord, getRecords, type Models } from './models';

export function createAccountRepositories(
  { User, Code, Session, Purchase }: Models,
  transaction?: Transaction,
): Pick<Repositories, 'users' | 'codes' | 'sessions' | 'purchases'> {
  return {
    users: {
      async findOrCreate(user) {
        const where = { email: user.email };
        const [row] = await User.findCreateFind({ where, defaults: user, transaction });
        return row.get();
      },
      async findById(id) {
        return getRecord(
          await User.findByPk(id, { transaction, lock: transaction?.LOCK.KEY_SHARE }),
        );
      },
      async findByEmail(email) {
        return getRecord(await User.findOne({ where: { email }, transaction }));
      },
      async deleteById(id) {
        await User.destroy({ where: { id }, transaction });
      },
    },

    codes: {
      async save(code) {
        await Code.upsert(code, { transaction });
      },
      async countGuess(email) {
        const [, rows] = await Code.update(
          { guessCount: literal('guess_count + 1') },
          { where: { email }, returning: true, transaction },
        );
        return getRecord(rows[0] ?? null);
      },
      async deleteByHash(email, codeHash) {
        return (await Code.destroy({ where: { email, codeHash }, transaction })) === 1;
      },
      async deleteByEmail(email) {
        await Code.destroy({ where: { email }, transaction });
      },
      async deleteExpired(now) {
        await Code.destroy({ where: { expiresAt: { [Op.lte]: now } }, transaction });
      },
    },

    sessions: {
      async insert(session) {
        await Session.create(session, { transaction });
      },
      async findByHash(tokenHash) {
        return getRecord(await Session.findByPk(tokenHash, { transaction }));
      },
      async setExpiry(tokenHash, expiresAt) {
        await Session.update({ expiresAt }, { where: { tokenHash }, transaction });
      },
      async deleteByHash(tokenHash) {
        await Session.destroy({ where: { tokenHash }, transaction });
      },
      async deleteExpired(now) {
        await Session.destroy({ where: { expiresAt: { [Op.lte]: now } }, transaction });
      },
    },

    purchases: {
      async save(purchase) {
        await Purchase.upsert(purchase, { transaction });
      },
      async findByKey({ store, purchaseId }) {
        return getRecord(await Purchase.findOne({ where: { store, purchaseId }, transaction }));
      },
      async listByUser(userId) {
        return getRecords(await Purchase.findAll({ where: { userId }, transaction }));
      },
      async deleteByKey({ store, purchaseId }) {
        await Purchase.destroy({ where: { store, purchaseId }, transaction });
      },
      async deleteUnowned(expiredBefore) {
        const where = { userId: null, expiresAt: { [Op.lt]: expiredBefore } };
        await Purchase.destroy({ where, transaction });
      },
    },
  };
}
