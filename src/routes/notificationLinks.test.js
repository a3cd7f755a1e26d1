import { TARGET_TYPES } from '#domain/notifications';
import { navigationRef, TABS_ROUTE } from '#src/utils/navigation';
import { screensOf } from './areas';
import { openNotificationTarget } from './notificationLinks';

function follow(role, targetType) {
  const dispatch = jest.spyOn(navigationRef, 'dispatch').mockImplementation(() => {});
  openNotificationTarget(role, { targetType, targetId: 'the-id' });
  const { name, params } = dispatch.mock.lastCall[0].payload;
  return name === TABS_ROUTE ? { name: params.screen, params: params.params } : { name, params };
}

test.each(['coowner', 'staff'])('every target leads a %s to a page that they have, with its parameters', (role) => {
  for (const targetType of [...TARGET_TYPES, 'fromANewerServer']) {
    const { name, params } = follow(role, targetType);
    const screens = [...screensOf(role), ...(role === 'coowner' ? [{ name: 'Home', path: '' }] : [])];
    expect(screens.map((screen) => screen.name)).toContain(name);
    const required = screens.find((screen) => screen.name === name).path.match(/(?<=:)\w+/g) ?? [];
    expect(Object.keys(params)).toEqual(expect.arrayContaining(required));
  }
});

test('every target has a page of its own for one role at least', () => {
  const unlinked = TARGET_TYPES.filter((type) =>
    ['coowner', 'staff'].every((role) => follow(role, type).name === 'Notifications'),
  );
  expect(unlinked).toEqual([]);
});
