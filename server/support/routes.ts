import {normalizeIP} from '@fastify/rate-limit';
import {contactSchema} from '../../domain/api';
import {spendOn} from '../auth/quotas';
import type {Routes} from '../context';
import {parse} from '../http/parse';
import {contactMail} from '../mail/messages';

export const supportRoutes: Routes = async (app, {db, mailer, settings}) => {
  // No copy goes to the sender, or the form would mail anyone's words to any address.
  app.post('/support/messages', async ({body, ip}, reply) => {
    const contact = parse(contactSchema, body);
    await spendOn(db, [['messagesFromNetwork', normalizeIP(ip)]], () =>
      mailer.send(settings.SUPPORT_EMAIL, contactMail(contact), contact.email),
    );
    return reply.code(204).send();
  });
};
