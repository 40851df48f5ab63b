import {vehicleFormSchema} from './vehicle';

const read = fields =>
  vehicleFormSchema.safeParse({
    type: 'car',
    plate: 'AB12',
    makeModel: 'Fiat',
    capacityKg: '350',
    ...fields,
  }).data;

test.each([
  ['b-mu 123.e', 'BMU123E'],
  ['а 123 вс 77', 'А123ВС77'],
  ['品川 ５００ さ 12-34', '品川500さ1234'],
  ['बा २ च १२३४', 'बा२च१२३४'],
  ['AB-CD-EF-12-34-56', 'ABCDEF123456'],
])('reads the plate %s as %s', (plate, stored) => {
  expect(read({plate}).plate).toBe(stored);
});

test.each(['', 'A', ' - ', 'ABCDEF1234567', 'AB#12'])(
  'refuses the plate "%s" on a car',
  plate => {
    expect(read({plate})).toBeUndefined();
  },
);

test.each([
  ['1', 1],
  [' 350 ', 350],
  ['1,200', 1200],
  ['1.200', 1200],
  ['30 000', 30_000],
  ['٣٥٠', 350],
])('reads the capacity "%s" as %i', (capacityKg, kg) => {
  expect(read({capacityKg}).capacityKg).toBe(kg);
});

test.each(['', '0', '30001', '12.5', '0.500', '-5', '1e3', '3५0'])(
  'refuses the capacity "%s"',
  capacityKg => {
    expect(read({capacityKg})).toBeUndefined();
  },
);
