import {join, sep} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyPluginAsync} from 'fastify';
import {API_PATHS} from '../../domain/api';

const FOR_GOOD = 'public, max-age=31536000, immutable';
const FILE_PATH = /^[^?]*\.\w+($|\?)/;

/** Serves the built web app from `root`, and its page at every screen's address. */
export const webApp: FastifyPluginAsync<{root: string}> = async (
  app,
  {root},
) => {
  // These files carry a hash of their content in their names.
  const hashedFiles = join(root, 'assets', sep);
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    globIgnore: ['**/*.{br,gz}'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        path.startsWith(hashedFiles) ? FOR_GOOD : 'no-cache',
      );
    },
  });

  app.get('/*', ({url}, reply) =>
    API_PATHS.test(url) || FILE_PATH.test(url)
      ? reply.callNotFound()
      : reply.sendFile('index.html'),
  );
};
