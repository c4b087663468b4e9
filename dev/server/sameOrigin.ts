import type {ServerResponse} from 'node:http';
import type {Connect, Plugin} from 'vite';
import type {ErrorBody} from '../../domain/api';
import {API_PATHS, ERROR_STATUS} from '../../domain/api';
import type {CaughtMail} from '../mail/caughtMail';
import {MAILBOX_PATH} from '../mail/caughtMail';

const NO_SERVER: ErrorBody = {
  code: 'unavailable',
  message:
    'The development server has no database. The terminal that runs it says what to do.',
};

function sendJson(
  response: ServerResponse,
  status: number,
  body: unknown,
): void {
  response
    .writeHead(status, {'content-type': 'application/json'})
    .end(JSON.stringify(body));
}

/** Puts the API, as in production, and the caught mail on Vite's own address. */
export function sameOrigin(
  apiUrl: string | undefined,
  mails: CaughtMail[],
): Plugin {
  const addRoutes = ({middlewares}: {middlewares: Connect.Server}): void => {
    middlewares.use(({url = ''}, response, next) => {
      if (url === MAILBOX_PATH) {
        sendJson(response, 200, mails);
      } else if (!apiUrl && API_PATHS.test(url)) {
        sendJson(response, ERROR_STATUS.unavailable, NO_SERVER);
      } else {
        next();
      }
    });
  };
  return {
    name: 'lapbeam:same-origin',
    config: () =>
      apiUrl ? {server: {proxy: {[API_PATHS.source]: apiUrl}}} : null,
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
