import type {FastifyHelmetOptions} from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";

export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    // Helmet's defaults upgrade every request to HTTPS, which breaks a plain http:// address.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // react-native-web writes its styles at run time, and the printed report carries its own.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      fontSrc: [SELF, 'data:'],
      frameSrc: [SELF, 'blob:'],
      frameAncestors: [SELF],
      formAction: [SELF],
      baseUri: [NONE],
      objectSrc: [NONE],
    },
  },
};
