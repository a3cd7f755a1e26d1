import { createWebhookOutbox } from '#demo/standIns/standInServer.js';

/** @import { Integration, Message, Room, Workspace } from './workspace.js' */

/** @typedef {{ url: string, room: Room, integration: Integration, payload: Record<string, unknown> }} Delivery */

const POWERS_OF_TEN_MS = [100, 1000, 10_000, 100_000];

/**
 * Rocket.Chat's outgoing webhooks, with its rules on what is tried again.
 * @param {Workspace} workspace
 * @param {{ getSiteUrl(): string, postAnswer(room: Room, text: string): void }} chat
 */
export function createOutgoingWebhooks(workspace, { getSiteUrl, postAnswer }) {
  /** @param {Delivery} delivery @param {AbortSignal} signal */
  async function deliver({ url, room, integration, payload }, signal) {
    const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(payload) };
    const response = await fetch(url, { ...request, signal }).catch(() => null);
    // A connection error is never retried.
    if (!response) return true;
    const body = await response.text();
    const hasBody = body !== '';
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = response.ok && hasBody && isJson && JSON.parse(body).text;
    if (answer) postAnswer(room, answer);
    if (hasBody && response.status === 410) integration.enabled = false;
    return (hasBody && [200, 201, 202, 410, 500].includes(response.status)) || !integration.retryFailedCalls;
  }

  const outbox = createWebhookOutbox({ deliver, retryDelaysMs: POWERS_OF_TEN_MS });

  /** @param {Room} room @param {Message} message */
  function trigger(room, message) {
    if (room.t !== 'p' || message.t) return;
    for (const integration of workspace.integrations) {
      const { enabled, event, channel, token } = integration;
      if (!enabled || event !== 'sendMessage' || channel !== 'all_private_groups') continue;
      const payload = {
        token,
        bot: false,
        channel_id: room._id,
        channel_name: room.name,
        message_id: message._id,
        timestamp: message.ts,
        user_id: message.u._id,
        user_name: message.u.username,
        text: message.msg,
        siteUrl: getSiteUrl(),
      };
      integration.history.push(payload);
      for (const url of integration.urls) outbox.send({ url, room, integration, payload });
    }
  }

  return { outbox, trigger };
}
