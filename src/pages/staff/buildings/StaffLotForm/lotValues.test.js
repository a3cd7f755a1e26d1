import { keyFieldsOf, toLot, validateLot } from './lotValues';

test('"1.000" shares are asked about, and "1 000" are a thousand', () => {
  const lot = { number: '1', type: 'cellar', floor: '-1' };
  expect(validateLot({ ...lot, shares: '1.000', key0: '1,000' }, keyFieldsOf([{ name: 'Eau' }]))).toEqual({
    shares: 'ambiguous_figure',
    key0: 'ambiguous_figure',
  });
  expect(validateLot({ ...lot, shares: 'x' }, [])).toEqual({ shares: 'not_a_number' });
  expect(toLot({ ...lot, shares: '1 000' }, [])).toMatchObject({ floor: -1, shares: 1000 });
});
