import {sumByCurrency} from './money';

const eur = amount => ({amount, currency: 'EUR'});

test.each([
  [['0.10', '0.20'], '0.30'],
  [['0.01', '0.04'], '0.05'],
  [['99999999.99', '0.01'], '100000000.00'],
])('sums %j to exactly %s', (amounts, total) => {
  expect(sumByCurrency(amounts.map(eur))).toEqual([eur(total)]);
});

test('never adds across currencies', () => {
  const zloty = {amount: '5.00', currency: 'PLN'};

  expect(sumByCurrency([eur('1.00'), zloty, eur('2.00')])).toEqual([
    eur('3.00'),
    zloty,
  ]);
});
