import { randomUUID } from 'node:crypto';

const at = (path, json) => () => ({ path, json });
const start = new URLSearchParams({
  provider: 'demo',
  redirect: 'copro://auth',
  challenge: 'c'.repeat(43),
  state: 's',
});

export default {
  'GET /openapi.json': { allow: 'public', request: at('/openapi.json') },
  'GET /config': { allow: 'public', request: at('/config') },
  'GET /auth/start': { allow: 'public', request: at(`/auth/start?${start}`) },
  'GET /auth/callback': { allow: 'public', request: at('/auth/callback?state=unknown') },
  'POST /auth/callback': { allow: 'public', request: at('/auth/callback') },
  'POST /auth/email-codes': {
    allow: 'public',
    request: ({ owner, caller }) => ({ path: '/auth/email-codes', json: { email: (caller.user ?? owner.user).email } }),
  },
  'POST /auth/session': { allow: 'proof', request: at('/auth/session', { code: 'guess', verifier: 'guess' }) },
  'DELETE /auth/session': { allow: 'signedIn', request: at('/auth/session') },
  'GET /me': { allow: 'signedIn', request: at('/me') },
  'PATCH /me': { allow: 'signedIn', request: at('/me', { locale: 'fr' }) },
  'GET /home': { allow: 'signedIn', request: at('/home') },
  'GET /lots': { allow: 'signedIn', request: at('/lots') },
  'GET /lots/{id}': { allow: 'ownerAndStaff', request: ({ lot }) => ({ path: `/lots/${lot.id}` }) },
  'GET /staff/members': { allow: 'staff', request: at('/staff/members') },
  'DELETE /staff/members/{id}': {
    allow: 'staff',
    async request({ staff, as }) {
      const email = `${randomUUID()}@example.com`;
      await staff.ok.post('/invitations', { email, role: 'staff' });
      return { path: `/staff/members/${(await as(email)).user.id}` };
    },
  },
};
