import { aWatch, T0 } from '../testing/fixtures';
import { HOUR_MS } from './time';
import { momentWithin, stretchAfter, stretchesSchema, toStretch } from './timesForm';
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

test('so does one that moves the end past midnight, or the whole watch to another day', () => {
  const typed = {
    ...toStretch(aWatch().periods[0]),
    date: '11 May 2027',
    from: '2200',
    to: '0100',
    nights: 1,
  };
  expect(schema.parse([typed])).toEqual([
    { startedAt: T0 - 10 * HOUR_MS, startOffsetMin: 120, endedAt: T0 - 7 * HOUR_MS, endOffsetMin: 120 },
  ]);
  expect(stretchAfter(typed).date).toBe('12 May 2027');
});

describe('as the clocks go back', () => {
  const change = Date.UTC(2026, 9, 25, 1);
  const london = stretchesSchema(T0, (wallMs) => (wallMs < change + HOUR_MS ? 60 : 0));
  const periods = london.parse([stretch('0030', '0300', { date: '25 Oct 2026' })]);

  test('00:30 to 03:00 is three and a half hours, typed at once or by a correction', () => {
    expect(periods[0].endedAt - periods[0].startedAt).toBe(3.5 * HOUR_MS);
    const [short] = london.parse([stretch('0030', '0050', { date: '25 Oct 2026' })]);
    expect(london.parse([{ ...toStretch(short), to: '0300' }])).toEqual(periods);
  });

  test('a corrected time stays on its own side of the change', () => {
    const [early, late] = [change - HOUR_MS / 2, change + HOUR_MS / 2];
    expect(momentWithin(periods, 1.5 * HOUR_MS, early + 60_000)).toEqual({ at: early, offsetMin: 60 });
    expect(momentWithin(periods, 1.5 * HOUR_MS, late + 60_000)).toEqual({ at: late, offsetMin: 0 });
  });
});
