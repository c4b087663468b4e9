import moment from 'moment';
import type {FC} from 'react';
import {useEffect, useState} from 'react';
import type {CaughtMail} from '../../mail/caughtMail';
import {codeIn, MAILBOX_PATH} from '../../mail/caughtMail';
import {TEST_LOGINS} from '../../server/testLogins';
import {Section} from './Section';

const NEWEST = 5;
const SENDS_MAIL = /\/(auth\/(signup|reset)|support\/messages)$/;

/** Looks whenever this page has caused a mail, and on return from a window that may have. */
function useCaughtMail(): CaughtMail[] {
  const [mails, setMails] = useState<CaughtMail[]>([]);
  useEffect(() => {
    const look = (): void => {
      if (navigator.onLine) {
        fetch(MAILBOX_PATH)
          .then(response => response.json())
          .then(setMails, () => {});
      }
    };
    const requests = new PerformanceObserver(finished => {
      if (finished.getEntries().some(({name}) => SENDS_MAIL.test(name))) {
        look();
      }
    });
    requests.observe({type: 'resource'});
    window.addEventListener('focus', look);
    look();
    return () => {
      requests.disconnect();
      window.removeEventListener('focus', look);
    };
  }, []);
  return mails;
}

export const MailSection: FC = () => {
  const mails = useCaughtMail();
  return (
    <Section title="Mail and test logins">
      {mails.length === 0 && (
        <p>No mail yet. Sign-up and reset codes arrive here.</p>
      )}
      {mails.slice(0, NEWEST).map(mail => (
        <details key={mail.id}>
          <summary>
            {mail.subject} <code>{codeIn(mail)}</code>
            <small>
              To {mail.to} at {moment(mail.receivedAt).format('HH:mm')}
            </small>
          </summary>
          <p>{mail.text}</p>
        </details>
      ))}
      {TEST_LOGINS.map(({email, password}) => (
        <p key={email}>
          <code>{email}</code> with <code>{password}</code>
        </p>
      ))}
    </Section>
  );
};
