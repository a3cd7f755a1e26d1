import common from '#src/utils/translations/common';
import performance from '#src/utils/translations/performance';
import { screensOf } from './areas';

test('the performance page has a name for every page that it may list', () => {
  const names = { ...common.fr.menu, ...performance.fr.performance.pageNames };
  const pages = ['coowner', 'staff'].flatMap(screensOf).map(({ name }) => name);
  expect(pages).toContain('StaffLot');
  expect(pages.filter((page) => !names[page])).toEqual([]);
});
