import { check, eventually } from '#test/harness/check.js';

const FIELD_TOPS = { Prénom: 4, Nom: 100, Téléphone: 200, 'E-mail': 320, 'Début du bail': 420 };

/** Jest lays nothing out, so this stands in for the phone's measuring, and records what is asked of the phone. */
function watchPhone() {
  const { AccessibilityInfo, ScrollView, View } = require('react-native');
  const { screen } = require('@testing-library/react-native/pure');
  const content = {};
  for (const { props } of screen.UNSAFE_getAllByType(ScrollView))
    if (props.innerViewRef) props.innerViewRef.current = content;
  View.prototype.measureLayout.mockImplementation(function measure(origin, answer) {
    const field = screen.UNSAFE_getAllByType(View).find(({ instance }) => instance === this);
    const label = field.findAllByType('Text')[0].props.children;
    if (origin === content) answer(0, FIELD_TOPS[label]);
  });
  return () => ({
    scrolledTo: ScrollView.prototype.scrollTo.mock.lastCall?.[0].y,
    spoken: AccessibilityInfo.sendAccessibilityEvent.mock.lastCall?.[0].props.children,
  });
}

check('each time a form is refused, it goes to its topmost error', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email, path: `lots/${owner.lot.id}/tenants/form` });
  await app.type('Prénom', 'Zoé');
  const phone = watchPhone();
  await app.tap('Enregistrer');
  await eventually(() => expect(phone().scrolledTo).toBe(FIELD_TOPS.Nom - 16));

  await app.type('Nom', 'Martin');
  await app.tap('Enregistrer');
  await eventually(() =>
    expect(phone()).toEqual({ scrolledTo: FIELD_TOPS['E-mail'] - 16, spoken: 'Il faut un téléphone ou un e-mail.' }),
  );
});
