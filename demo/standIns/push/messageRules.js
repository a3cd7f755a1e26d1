import { Type } from 'typebox';
import { Compile } from 'typebox/compile';

const PAYLOAD_LIMIT_BYTES = 4096;
const RESERVED_DATA_KEY = /^(from$|message_type$|google|gcm)/;

/**
 * FCM refuses any field it does not know.
 * @param {import('typebox').TProperties} fields
 */
const closed = (fields) => Type.Partial(Type.Object(fields), { additionalProperties: false });
const strings = Type.Record(Type.String(), Type.String());

/** The part of FCM's message that the portal could use. */
const sendRequest = Compile(
  closed({
    validate_only: Type.Boolean(),
    message: closed({
      token: Type.String(),
      topic: Type.String({ pattern: '^[\\w.~%-]+$' }),
      notification: closed({ title: Type.String(), body: Type.String() }),
      data: strings,
      android: closed({
        priority: Type.Enum(['normal', 'high', 'NORMAL', 'HIGH']),
        notification: closed({ channel_id: Type.String(), tag: Type.String() }),
      }),
      apns: closed({ headers: strings, payload: Type.Object({ aps: Type.Object({}) }) }),
    }),
  }),
);

/**
 * @typedef {object} FcmMessage
 * @property {string} [token]
 * @property {string} [topic]
 * @property {{ title?: string, body?: string }} [notification]
 * @property {Record<string, string>} [data]
 * @property {{ priority?: string, notification?: { channel_id?: string, tag?: string } }} [android]
 * @property {{ headers?: Record<string, string>, payload?: Record<string, unknown> }} [apns]
 */

/**
 * Why FCM would answer INVALID_ARGUMENT to this request, if it would.
 * @param {{ message?: FcmMessage }} request
 * @returns {{ field: string, description: string } | undefined}
 */
export function findViolation(request) {
  const [error] = sendRequest.Errors(request);
  if (error) return { field: error.instancePath.slice(1).replaceAll('/', '.'), description: error.message };

  const { token, topic, notification, data = {}, apns } = request.message ?? {};
  if (!token === !topic) return { field: 'message', description: 'Recipient of the message is not set.' };
  const reservedKey = Object.keys(data).find((key) => RESERVED_DATA_KEY.test(key));
  if (reservedKey) return { field: 'message.data', description: `Invalid data payload key: ${reservedKey}` };
  if (Buffer.byteLength(apns?.headers?.['apns-collapse-id'] ?? '') > 64) {
    return { field: 'message.apns.headers', description: 'apns-collapse-id is too long' };
  }
  if (Buffer.byteLength(JSON.stringify([notification, data, apns?.payload])) > PAYLOAD_LIMIT_BYTES) {
    return { field: 'message', description: 'Message is too big' };
  }
}
