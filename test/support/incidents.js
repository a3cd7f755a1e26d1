import sharp from 'sharp';
import { createClient } from './client.js';

export const newIncident = (owner, values) => ({
  lotId: owner.lot.id,
  category: 'leak',
  urgency: 'normal',
  description: 'De l’eau coule du plafond de la cuisine.',
  ...values,
});

export const fileIncident = (owner, values) => owner.ok.post('/incidents', newIncident(owner, values));

export const createPicture = ({ width = 64, height = 48, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } });

export const createPhoto = async (options) => ({
  name: 'photo.jpg',
  content: await createPicture(options).jpeg().toBuffer(),
});

/** Joins an incident's thread and talks to the chat stand-in directly, with that person's chat token. */
export async function joinThread(person, incident) {
  const access = await person.ok.post(`/incidents/${incident.id}/chat`);
  const headers = { 'x-user-id': access.chatUserId, 'x-auth-token': access.token };
  const { request } = createClient(access.url);
  const call = (endpoint, json) => request(json ? 'POST' : 'GET', `/api/v1/${endpoint}`, { json, headers });
  return {
    ...access,
    call,
    say: (msg, rid = access.roomId) => call('chat.sendMessage', { message: { rid, msg } }),
    history: (roomId = access.roomId) => call(`groups.history?roomId=${roomId}`),
  };
}

/** The kinds of the notices that a person got about an incident, oldest first. */
export async function noticesAbout(person, incident) {
  const { items } = await person.ok.get('/notifications?limit=200');
  return items
    .filter(({ targetId }) => targetId === incident.id)
    .map(({ kind }) => kind)
    .reverse();
}

export const shareIncident = ({ staff }, incident, duplicates = []) =>
  staff.ok.post(`/incidents/${incident.id}/share`, {
    title: 'Ascenseur en panne',
    incidentIds: duplicates.map(({ id }) => id),
  });
