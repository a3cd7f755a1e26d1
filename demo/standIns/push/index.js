import { createPublicKey, generateKeyPair, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import formbody from '@fastify/formbody';
import { jwtVerify } from 'jose';
import once from 'lodash/once.js';
import { createStandInServer } from '#demo/standIns/standInServer.js';
import { findViolation } from './messageRules.js';

/** @import { FastifyReply } from 'fastify' */
/** @import { StandInOptions } from '#demo/standIns/standInServer.js' */
/** @import { FcmMessage } from './messageRules.js' */

const PROJECT_ID = 'copro-demo';
const CLIENT_EMAIL = `portal@${PROJECT_ID}.iam.gserviceaccount.com`;
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const HOUR_SECONDS = 3600;
/** An RSA key is slow to make, and tests start this stand-in many times. */
const makePrivateKeyOnce = once(makePrivateKey);

const ERRORS = {
  INVALID_ARGUMENT: { code: 400, status: 'INVALID_ARGUMENT' },
  THIRD_PARTY_AUTH_ERROR: { code: 401, status: 'UNAUTHENTICATED' },
  SENDER_ID_MISMATCH: { code: 403, status: 'PERMISSION_DENIED' },
  UNREGISTERED: { code: 404, status: 'NOT_FOUND' },
  QUOTA_EXCEEDED: { code: 429, status: 'RESOURCE_EXHAUSTED' },
  INTERNAL: { code: 500, status: 'INTERNAL' },
  UNAVAILABLE: { code: 503, status: 'UNAVAILABLE' },
};

/** @typedef {keyof typeof ERRORS} ErrorCode */

/**
 * Google's token endpoint and FCM's HTTP v1 send, for the devices made with `registerDevice()`.
 * @param {StandInOptions} options
 */
export async function startPushStandIn(options) {
  const { app, state, faults, save, listen, stop } = createStandInServer({
    ...options,
    name: 'push',
    initialState: {
      privateKey: '',
      /** @type {Record<string, ErrorCode | null>} Each token, with the error that sending to it gives. */
      devices: {},
    },
    errorBody: (status) => errorBody(status === 429 ? 'QUOTA_EXCEEDED' : status === 500 ? 'INTERNAL' : 'UNAVAILABLE'),
  });
  state.privateKey ||= await makePrivateKeyOnce();
  /** @type {Map<string, number>} */
  const accessTokenExpiries = new Map();
  /** @type {FcmMessage[]} */
  const messages = [];

  await app.register(formbody);

  app.post('/token', async (request, reply) => {
    const { grant_type: grantType, assertion } = /** @type {Record<string, string>} */ (request.body ?? {});
    if (grantType !== 'urn:ietf:params:oauth:grant-type:jwt-bearer') {
      return reply.code(400).send({ error: 'unsupported_grant_type' });
    }
    const verified = await jwtVerify(assertion, createPublicKey(state.privateKey), {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
      requiredClaims: ['iat', 'exp'],
      maxTokenAge: HOUR_SECONDS,
    }).catch(() => null);
    // Google allows five minutes beyond the hour.
    if (!verified || Number(verified.payload.exp) - Number(verified.payload.iat) > HOUR_SECONDS + 300) {
      return reply.code(400).send({ error: 'invalid_grant', error_description: 'Invalid JWT.' });
    }
    if (!String(verified.payload.scope).split(' ').includes(SCOPE))
      return reply.code(400).send({ error: 'invalid_scope' });

    const accessToken = `ya29.${randomBytes(32).toString('base64url')}`;
    accessTokenExpiries.set(`Bearer ${accessToken}`, Date.now() + HOUR_SECONDS * 1000);
    return { access_token: accessToken, expires_in: HOUR_SECONDS - 1, token_type: 'Bearer' };
  });

  app.post('/v1/projects/:projectId/messages::send', async (request, reply) => {
    if ((accessTokenExpiries.get(request.headers.authorization ?? '') ?? 0) < Date.now()) {
      const message = 'Request had invalid authentication credentials.';
      return reply.code(401).send({ error: { code: 401, message, status: 'UNAUTHENTICATED' } });
    }
    if (/** @type {{ projectId: string }} */ (request.params).projectId !== PROJECT_ID) {
      const message = "Permission 'cloudmessaging.messages.create' denied.";
      return reply.code(403).send({ error: { code: 403, message, status: 'PERMISSION_DENIED' } });
    }
    const body = /** @type {{ message: FcmMessage, validate_only?: boolean }} */ (request.body ?? {});
    const violation = findViolation(body);
    if (violation) return refuse(reply, 'INVALID_ARGUMENT', violation);

    const { token } = body.message;
    if (token && !Object.hasOwn(state.devices, token)) {
      return refuse(reply, 'INVALID_ARGUMENT', { field: 'message.token', description: 'Invalid registration token' });
    }
    const deviceError = token && state.devices[token];
    if (deviceError) return refuse(reply, deviceError);

    if (!body.validate_only) messages.push(body.message);
    return { name: `projects/${PROJECT_ID}/messages/${randomBytes(8).toString('hex')}` };
  });

  const url = await listen();

  return {
    url,
    env: {
      FCM_API_URL: url,
      FCM_SERVICE_ACCOUNT: JSON.stringify({
        type: 'service_account',
        project_id: PROJECT_ID,
        client_email: CLIENT_EMAIL,
        private_key: state.privateKey,
        token_uri: `${url}/token`,
      }),
    },
    faults,
    stop,
    /** What devices have been sent, oldest first. */
    messages,
    /** Gives a token, as installing the app would. Any other token is refused. */
    registerDevice() {
      const token = `${randomBytes(16).toString('base64url')}:APA91b${randomBytes(100).toString('base64url')}`;
      state.devices[token] = null;
      save();
      return token;
    },
    /**
     * Sending to this device now gives that error: UNREGISTERED once the app is removed, `null` to mend it.
     * @param {string} token
     * @param {ErrorCode | null} errorCode
     */
    failDevice(token, errorCode) {
      state.devices[token] = errorCode;
      save();
    },
    revokeAccessTokens: () => accessTokenExpiries.clear(),
  };
}

async function makePrivateKey() {
  const { privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/**
 * @param {ErrorCode} errorCode
 * @param {{ field: string, description: string }} [violation]
 */
function errorBody(errorCode, violation) {
  const details = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ...(violation ? [{ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [violation] }] : []),
  ];
  return { error: { ...ERRORS[errorCode], message: violation?.description ?? errorCode, details } };
}

/**
 * @param {FastifyReply} reply
 * @param {ErrorCode} errorCode
 * @param {{ field: string, description: string }} [violation]
 */
function refuse(reply, errorCode, violation) {
  return reply.code(ERRORS[errorCode].code).send(errorBody(errorCode, violation));
}
