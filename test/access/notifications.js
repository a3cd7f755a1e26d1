async function noticeFor({ staff, owner, lot }) {
  await staff.ok.post('/calls', { lotId: lot.id, label: 'Ravalement', amountCents: 45_000, dueDate: '2090-01-01' });
  return (await owner.ok.get('/notifications')).items[0];
}

const device = { token: 'a-device-token', platform: 'android' };

export default {
  'GET /notifications': {
    allow: 'signedIn',
    request: async (world) => ({ path: '/notifications', hidden: [(await noticeFor(world)).id] }),
  },
  'POST /notifications/{id}/read': {
    allow: 'owner',
    request: async (world) => ({ path: `/notifications/${(await noticeFor(world)).id}/read` }),
  },
  'POST /notifications/read': { allow: 'signedIn', request: () => ({ path: '/notifications/read' }) },
  'PUT /me/push-tokens': { allow: 'signedIn', request: () => ({ path: '/me/push-tokens', json: device }) },
  'DELETE /me/push-tokens': { allow: 'signedIn', request: () => ({ path: '/me/push-tokens' }) },
};
