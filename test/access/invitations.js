const newInvitation = (lot) => ({ email: 'guest@example.com', lotIds: [lot.id] });

const action = (name) => ({
  allow: 'staff',
  async request({ staff, lot }) {
    const { id } = await staff.ok.post('/invitations', newInvitation(lot));
    return { path: `/invitations/${id}/${name}` };
  },
});

export default {
  'GET /invitations': { allow: 'staff', request: () => ({ path: '/invitations' }) },
  'POST /invitations': { allow: 'staff', request: ({ lot }) => ({ path: '/invitations', json: newInvitation(lot) }) },
  'POST /invitations/{id}/resend': action('resend'),
  'POST /invitations/{id}/revoke': action('revoke'),
  'POST /invitations/check': {
    allow: 'public',
    async request({ staff, lot }) {
      const { link, email } = await staff.ok.post('/invitations', newInvitation(lot));
      return { path: '/invitations/check', json: { token: link.split('/').at(-1) }, hidden: [email] };
    },
  },
  'POST /invitations/accept': {
    allow: 'coowners',
    async request({ staff, createLot }) {
      const { link } = await staff.ok.post('/invitations', newInvitation(await createLot()));
      return { path: '/invitations/accept', json: { token: link.split('/').at(-1) } };
    },
  },
};
