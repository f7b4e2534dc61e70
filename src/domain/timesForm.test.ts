import { aWatch, T0 } from '../testing/fixtures';
import { HOUR_MS } from './time';
import { stretchesSchema, toStretch } from './timesForm';
import { clockField, dateField } from './typedTime';

const schema = stretchesSchema(T0 + 100 * HOUR_MS, () => 60);
const stretch = (from, to, changes) => ({
  date: '12 May 2027',
  from,
  to,
  nights: 0,
  stored: null,
  ...changes,
});

test.each(['6:30', '06.30', '630', '0630', '6h30', ' 06:30:00 '])('%p is half past six', (text) =>
  expect(clockField.parse(text)).toBe(6.5 * HOUR_MS),
);
test.each(['2027-05-13', '13 may 2027', '13.5.2027', '13/05/2027', '13-May-2027'])('%p is 13 May', (text) =>
  expect(dateField.parse(text)).toBe(Date.UTC(2027, 4, 13)),
);

test.each([
  [[stretch('0900', '0800')], /end must be after/],
  [[stretch('0600', '0800'), stretch('0730', '0900')], /starts before the one above/],
  [[stretch('0600', '0800', { date: '12 June 2027' })], /future/],
  [[stretch('0600', '0800', { date: '04/05/2027' })], /two ways/],
  [[stretch('0600', '0800', { date: '31 Apr 2027' })], /Give a date/],
  [[stretch('0600', '2500')], /24-hour/],
])('refuses %j', (stretches, cause) =>
  expect(schema.safeParse(stretches).error.issues[0].message).toMatch(cause),
);

test('a night watch ends the next day', () => {
  const [period] = schema.parse([stretch('2200', '0100', { nights: 1 })]);
  expect([period.startedAt, period.endedAt]).toEqual([Date.UTC(2027, 4, 12, 21), Date.UTC(2027, 4, 13, 0)]);
});

test('a correction made in another time zone keeps the surveyor’s, and what was left alone', () => {
  const [stored] = aWatch({ startedAt: T0 + 432 }).periods;
  expect(schema.parse([{ ...toStretch(stored), to: '10:00' }])).toEqual([
    { ...stored, endedAt: T0 + 2 * HOUR_MS },
  ]);
});
