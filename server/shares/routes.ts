import {object} from 'yup';
import type {InboxReply} from '../../domain/api';
import {answerSchema, inboxQuerySchema} from '../../domain/api';
import {idField} from '../../domain/validation';
import type {Routes} from '../context';
import {parse} from '../http/parse';
import {answerShare} from './answerShare';
import {listInbox} from './listInbox';
import {sendShare} from './sendShare';

const SENT = {message: 'If that address has an account, it is in their inbox'};

const shareParams = object({id: idField});

export const shareRoutes: Routes = async (app, {db}) => {
  app.post('/shares', async ({userId, body}, reply) => {
    await sendShare(db, userId, body);
    return reply.code(202).send(SENT);
  });

  app.get('/shares', async ({userId, query}): Promise<InboxReply> => {
    parse(inboxQuerySchema, query);
    return {shares: await listInbox(db, userId)};
  });

  app.patch('/shares/:id', async ({userId, params, body}) =>
    answerShare(
      db,
      userId,
      parse(shareParams, params).id,
      parse(answerSchema, body).state,
    ),
  );
};
