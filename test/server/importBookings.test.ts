import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {stringify} from 'csv-stringify/sync';
import {createDatabase} from '../../server/src/database/database';
import {importBookings} from '../../server/src/operator/import/importBookings';
import {backend, setUpBackend, sql} from '../support/backend';

setUpBackend();

const SAMPLE = readFileSync('docs/bookings.csv', 'utf8');
const ROWS = parse(SAMPLE, {columns: true});
const [FIRST, SECOND] = ROWS;

const csvOf = (rows, options = {}) =>
  stringify(rows, {header: true, ...options});
const run = (csv, options = {}) =>
  importBookings(createDatabase(backend.pool), csv, {maxKm: 300, ...options});
const booked = () =>
  sql(`SELECT booking_id, name, lat, drop_address, drop_lng, receiver_name, receiver_phone, weight_kg, size, required_vehicle, payout_amount, currency, notes
       FROM orders JOIN pickup_points ON pickup_points.id = pickup_point_id ORDER BY booking_id`);
const clear = () =>
  sql(
    'DELETE FROM status_events; DELETE FROM orders; DELETE FROM pickup_points',
  );

beforeEach(clear);

test('books the sample as it is written', async () => {
  await run(SAMPLE);

  const orders = await booked();
  expect(orders).toHaveLength(5);
  expect(orders[0]).toEqual({
    booking_id: 'B-1001',
    name: 'Spree Lager',
    lat: 52.5383,
    drop_address: 'Kastanienallee 24',
    drop_lng: 13.4095,
    receiver_name: 'Mira Novak',
    receiver_phone: '+493023125142',
    weight_kg: 6.5,
    size: 'm',
    required_vehicle: 'car',
    payout_amount: '8.40',
    currency: 'EUR',
    notes: 'Rear building, ring twice',
  });
});

test.each([
  [
    'semicolons and decimal commas',
    csvOf(ROWS, {delimiter: ';'}).replace(/(\d)\.(\d)/g, '$1,$2'),
  ],
  ['tabs', csvOf(ROWS, {delimiter: '\t'})],
  ['Windows line ends', SAMPLE.replaceAll('\n', '\r\n')],
  [
    'headers in capitals, with spaces',
    SAMPLE.replace(/^.*/, header => header.toUpperCase().replaceAll('_', ' ')),
  ],
  ['empty rows', SAMPLE.replaceAll('\n', '\n\n,,,\n')],
  ['a title row', `"Bookings" for Thursday, 7 January\n\n${SAMPLE}`],
  [
    'columns in another order',
    csvOf(ROWS, {columns: Object.keys(FIRST).reverse()}),
  ],
  ['a repeated header', csvOf(ROWS.slice(0, 2)) + csvOf(ROWS.slice(2))],
])('reads the same with %s', async (_form, csv) => {
  await run(SAMPLE);
  const expected = await booked();
  await clear();

  await run(csv);

  expect(await booked()).toEqual(expected);
});

test.each([
  ['required_vehicle', 'Cargo Van', 'cargo_van'],
  ['size', 'Extra large', 'xl'],
  ['currency', 'eur', 'EUR'],
  ['payout_amount', '1.234,50', '1234.50'],
  ['payout_amount', '1,234.50', '1234.50'],
  ['payout_amount', '8,40 €', '8.40'],
  ['weight_kg', '1\u00a0250', 1250],
  ['weight_kg', '0,125', 0.125],
  ['weight_kg', '٦.٥', 6.5],
  ['weight_kg', '6,5 kg', 6.5],
  ['drop_lng', '13,409', 13.409],
  ['drop_lng', '1.3409E+01', 13.409],
  ['receiver_name', 'Zoe\u0308', 'Zoë'],
  ['receiver_phone', "'+49 (30) 23125-142", '+493023125142'],
])('reads %s "%s" as %j', async (column, typed, value) => {
  await run(csvOf([{...FIRST, [column]: typed}]));

  expect(await booked()).toMatchObject([{[column]: value}]);
});

test('reads local phone numbers in the country given', async () => {
  await run(csvOf([{...FIRST, receiver_phone: '030 23125142'}]), {
    country: 'DE',
  });

  expect(await booked()).toMatchObject([{receiver_phone: '+493023125142'}]);
});

test.each([
  [
    {weight_kg: '1,250'},
    /Line 3, column weight_kg: "1,250" could mean thousands or decimals/,
  ],
  [{payout_amount: '0.125'}, /Line 3, column payout_amount: .* two decimals/],
  [
    {payout_amount: '$8.40'},
    /Line 3, column payout_amount: .* must be a number/,
  ],
  [{booking_id: ' '}, /Line 3, column booking_id: is empty/],
  [{booking_id: 'b-1001'}, /Line 3, column booking_id: .* also on line 2/],
  [
    {booking_id: '1.23457E+15'},
    /Line 3, column booking_id: .* rounded by a spreadsheet/,
  ],
  [
    {receiver_phone: '493023125142'},
    /Line 3, column receiver_phone: .* --country/,
  ],
  [
    {drop_lat: SECOND.drop_lng, drop_lng: SECOND.drop_lat},
    /Line 3, column drop_lat: .* swapped/,
  ],
  [
    {pickup_lat: '13.365', pickup_lng: '52.5383'},
    /Line 3, column pickup_lat: .* swapped/,
  ],
  [
    {
      pickup_name: 'New shop',
      pickup_lat: '13.3',
      pickup_lng: '52.5',
      drop_lat: '13.4',
      drop_lng: '52.5',
    },
    /Line 3, column pickup_lat: .* swapped/,
  ],
])('books nothing when one row has %j', async (fields, fault) => {
  await expect(run(csvOf([FIRST, {...SECOND, ...fields}]))).rejects.toThrow(
    fault,
  );

  expect(await booked()).toEqual([]);
});

test("names every fault, by the file's own line numbers", async () => {
  const csv = `Title\n\n${csvOf([
    {...FIRST, size: 'huge', notes: 'Two\nlines'},
    {...SECOND, currency: 'EURO'},
  ])}`;

  await expect(run(csv)).rejects.toThrow(
    /^Line 4, column size: .*\nLine 6, column currency: /,
  );
});

test('names a missing column', async () => {
  await expect(run(SAMPLE.replace('booking_id', 'number'))).rejects.toThrow(
    'Line 1, column booking_id: is missing from the header',
  );
});

test('refuses a row that an unquoted separator has split', async () => {
  await expect(run(SAMPLE.replaceAll('"', ''))).rejects.toThrow(
    /Line 2, column 18: is past the last header/,
  );
});

test('refuses a stray quote that would swallow the rows after it', async () => {
  const csv = SAMPLE.replace('ring twice"', 'ring twice').replace(
    'Keep upright',
    'TV of 32"',
  );

  await expect(run(csv)).rejects.toThrow(/Line 2, column notes: .*quote/);
});

test('reuses a pickup point, however its name is spaced or cased', async () => {
  await run(csvOf([FIRST]));

  await run(
    csvOf([
      {
        ...SECOND,
        pickup_name: 'SPREE  lager',
        pickup_address: 'Sellerstrasse 16',
      },
    ]),
  );

  expect(await sql('SELECT DISTINCT pickup_point_id FROM orders')).toHaveLength(
    1,
  );
});

test('books only the new rows of a file that has grown', async () => {
  await run(csvOf([FIRST]));

  const {imported} = await run(csvOf([FIRST, SECOND]));

  expect(imported).toMatchObject([{isNew: false}, {isNew: true}]);
  expect(await booked()).toHaveLength(2);
});

test('books a file once when it is imported twice at the same moment', async () => {
  await Promise.all([run(SAMPLE), run(SAMPLE)]);

  expect(await booked()).toHaveLength(5);
});

test('refuses a booked id that comes back with other details', async () => {
  await run(csvOf([FIRST]));

  await expect(run(csvOf([{...FIRST, payout_amount: '9.00'}]))).rejects.toThrow(
    'with another payout_amount',
  );
});

test('stores nothing in a dry run', async () => {
  await run(SAMPLE, {dryRun: true});

  expect(
    await sql('SELECT FROM pickup_points UNION ALL SELECT FROM orders'),
  ).toEqual([]);
});
