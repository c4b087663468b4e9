import {Readable} from 'node:stream';
import type {FastifyRequest} from 'fastify';
import {
  ApiError,
  changePasswordSchema,
  deleteAccountSchema,
  EXPORT_FILE_NAME,
  profileSchema,
} from '../../domain/api';
import {hashPassword} from '../auth/passwords';
import type {UserRow} from '../auth/users';
import {loadUser, toUser, tryPassword} from '../auth/users';
import type {Routes} from '../context';
import {parse} from '../http/parse';
import {exportData} from './exportData';

const wrongPassword = (): ApiError =>
  new ApiError(
    'wrongPassword',
    'That is not your current password. Try again.',
    'password',
  );

export const accountRoutes: Routes = async (app, {db}) => {
  /** An unlocked phone, or a stolen token, is not enough for these changes. */
  async function confirmOwner(
    {userId, ip}: FastifyRequest,
    password: string,
  ): Promise<UserRow> {
    const {email} = await loadUser(db, userId);
    const user = await tryPassword(db, {email, password}, ip);
    if (!user) {
      throw wrongPassword();
    }
    return user;
  }

  app.get('/me', async ({userId}) => toUser(await loadUser(db, userId)));

  app.patch('/me', async ({userId, body}) => {
    const {displayName} = parse(profileSchema, body);
    await db
      .updateTable('users')
      .set({display_name: displayName})
      .where('id', '=', userId)
      .execute();
    return toUser(await loadUser(db, userId));
  });

  app.get('/me/export', async ({userId}, reply) => {
    const user = toUser(await loadUser(db, userId));
    return reply
      .type('application/json; charset=utf-8')
      .header(
        'content-disposition',
        `attachment; filename="${EXPORT_FILE_NAME}"`,
      )
      .send(Readable.from(exportData(db, user), {objectMode: false}));
  });

  app.post('/me/password', async (request, reply) => {
    const {password, newPassword} = parse(changePasswordSchema, request.body);
    const {id, password_hash} = await confirmOwner(request, password);
    const newHash = await hashPassword(newPassword);
    await db.transaction().execute(async trx => {
      // A reset that came in between wins.
      const {numUpdatedRows} = await trx
        .updateTable('users')
        .set({password_hash: newHash})
        .where(row => row.and({id, password_hash}))
        .executeTakeFirst();
      if (!numUpdatedRows) {
        throw wrongPassword();
      }
      await trx
        .deleteFrom('sessions')
        .where('user_id', '=', id)
        .where('id', '!=', request.sessionId)
        .execute();
    });
    return reply.code(204).send();
  });

  app.delete('/me', async (request, reply) => {
    const {password} = parse(deleteAccountSchema, request.body);
    const {id, email} = await confirmOwner(request, password);
    await db.deleteFrom('codes').where('email', '=', email).execute();
    // Every other row of the user's goes with this one.
    await db.deleteFrom('users').where('id', '=', id).execute();
    return reply.code(204).send();
  });
};
