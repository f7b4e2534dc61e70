import { aWatch, T0 } from '../testing/fixtures';
import { exclusionSchema, exclusionValues } from './exclusionForm';
import { HOUR_MS } from './time';

const at = (hours) => T0 + hours * HOUR_MS;
const submit = (changes, survey = aWatch({ startedAt: T0 + 20_000 })) =>
  exclusionSchema(survey).safeParse({
    ...exclusionValues(survey, { span: null, reason: 'Fog' }),
    whole: false,
    ...changes,
  });

test('a whole survey needs only a reason', () => {
  expect(submit({ whole: true, from: 'x' }).data).toEqual({ span: null, reason: 'Fog' });
});

test('08:00 stands for a start at 08:00:20', () => {
  expect(submit({ from: '0800', to: '9.30' }).data.span).toEqual([T0, at(1.5)]);
});

test('a stretch can cross midnight, lie after it, or lie in a second day', () => {
  const night = aWatch({ startedAt: at(14.5) });
  expect(submit({ from: '2330', to: '0030' }, night).data.span).toEqual([at(15.5), at(16.5)]);
  expect(submit({ from: '0030', to: '0100' }, night).data.span).toEqual([at(16.5), at(17)]);
  const twoDays = aWatch({ periods: [0, 24].flatMap((hours) => aWatch({ startedAt: at(hours) }).periods) });
  const second = submit({ date: '13 May 2027', from: '0900', to: '1000' }, twoDays).data;
  expect(second.span).toEqual([at(25), at(26)]);
  expect(submit(exclusionValues(twoDays, second), twoDays).data).toEqual(second);
});

test.each([
  [{ whole: true, reason: ' ' }, /Give the reason/],
  [{ from: '', to: '0900' }, /24-hour/],
  [{ from: '0700', to: '0900' }, /outside the watch.*08:00:20–11:00:20/],
  [{ from: '0900', to: '1200' }, /outside the watch/],
  [{ from: '0900', to: '0830' }, /after the start/],
  [{ from: '0900', to: '0900' }, /after the start/],
])('refuses %j', (changes, cause) => expect(submit(changes).error.issues[0].message).toMatch(cause));
