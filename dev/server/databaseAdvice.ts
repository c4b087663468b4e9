import {reasonOf} from '../../server/db/database';

const LINE_TO_SET =
  'DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/lapbeam_dev';

function remedy({code = '', message}: Error & {code?: string}): string {
  // pg itself, and not the server, objects to a missing password.
  if (code.startsWith('28') || message.startsWith('SASL')) {
    return 'PostgreSQL refused the login. Put one that it accepts in .env:';
  }
  if (code === '42501') {
    return 'This PostgreSQL login may not create the database. Allow it (ALTER ROLE … CREATEDB), or put one that may in .env:';
  }
  return code.startsWith('E') || message.includes('timeout')
    ? 'PostgreSQL does not answer. Start it, or put its address in .env:'
    : 'The database cannot be used. Put the address of another in .env:';
}

/** What is wrong with the local PostgreSQL, and the line that mends it. */
export const databaseAdvice = (error: Error): string =>
  `${remedy(error)}\n\n    ${LINE_TO_SET}\n\nThe cause: ${reasonOf(error)}`;
