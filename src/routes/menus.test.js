import { TABS_ROUTE } from '#src/utils/navigation';
import { screensOf } from './areas';
import { STAFF_HOME } from './linking';
import { currentEntry } from './menus';

/** The pages that leave the home entry marked when a link opens them. */
function pagesUnderHome(role, firstRoute) {
  const entryOver = (...names) => currentEntry(role, { routes: [firstRoute, ...names].map((name) => ({ name })) });
  const home = entryOver();
  return screensOf(role)
    .map(({ name }) => name)
    .filter((name) => name !== home && entryOver(name) === home)
    .sort();
}

test('a page opened by a link marks the entry that it belongs under', () => {
  expect(pagesUnderHome('staff', STAFF_HOME)).toEqual([]);
  expect(pagesUnderHome('coowner', TABS_ROUTE)).toEqual([
    'Announcement',
    'Building',
    'Council',
    'Invitation',
    'LotDetail',
    'TenantForm',
    'Tenants',
  ]);
});
