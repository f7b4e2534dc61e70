import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { saveVantagePoint } from '../site';
import { everything, seedEverything } from '../../testing/devices';
import { aVantagePoint } from '../../testing/fixtures';
import { aFile } from '../../testing/nodeFiles';
import { bytesOf, device, editKite, team } from '../../testing/team';
import { applyProjectFile, previewProjectFile } from '../../transfer/projectFiles';

describe('a file that cannot be trusted is refused, and nothing changes', () => {
  const altered = (statement) => (bytes) => {
    const copy = new Sqlite(bytes);
    copy.unsafeMode().exec(`pragma foreign_keys = off; pragma ignore_check_constraints = on; ${statement}`);
    return copy.serialize();
  };
  const inLog = (id, path, value) =>
    altered(`update changes set record = json_set(record, '${path}', ${value}) where record_id = '${id}'`);

  test.each([
    ['I6: cut short', (bytes) => bytes.subarray(0, bytes.length - 4096), /cut short/],
    ['of another kind', () => 'Name,Lat,Lon', /not a project file/],
    ['another app’s database', altered('pragma application_id = 0'), /not a project file/],
    ['from a newer version', altered('pragma user_version = 99'), /newer version/],
    [
      'with a trigger',
      altered('create trigger t after insert on settings begin delete from fixes; end'),
      /altered/,
    ],
    ['with a view for a table', altered('drop table species; create view species as select 1'), /altered/],
    ['with a count of none', altered('update observations set count = 0'), /observation_count|observations/],
    ['with an orphan', altered("delete from surveys where id = 'survey'"), /belongs to nothing/],
    ['with a record outside the log', altered("delete from changes where record_id = 'kite'"), /no history/],
    ['with a row removed by hand', altered('delete from observations'), /missing, though never deleted/],
    ['with overlapping bands', inLog('project', '$.bands[0].maxM', 90), /bands overlap/],
    ['with seconds that do not add up', inLog('flight', '$.bandTimes[0].seconds', 61), /do not sum/],
    [
      'with a path for an id',
      altered("update changes set record_id = '../x' where record_id = 'kite'"),
      /recordId is not valid/,
    ],
    [
      'with a change filed under another survey',
      altered("update changes set survey_id = 'watch' where record_id = 'kite'"),
      /wrong record/,
    ],
    [
      'with an edit to another table’s field',
      altered(`update changes set fields = '["bands"]' where record_id = 'kite'`),
      /names a field/,
    ],
    ['with words for a fix', altered("update fixes set accuracy_m = 'good'"), /not made of numbers/],
    ['with a record of no survey', inLog('kite', '$.surveyId', "'gone'"), /breaks a rule/],
  ])('%s', async (_how, spoil, cause) => {
    const [a, b] = [await device('A'), await device('B')];
    await seedEverything(a.db);
    await saveVantagePoint(a.db, aVantagePoint({ name: 'Renamed' }));
    const before = await everything(b.db);
    await expect(
      previewProjectFile(b.db, b.files, aFile('x', spoil(await bytesOf(await a.backUp())))),
    ).rejects.toThrow(cause);
    expect(await everything(b.db)).toEqual(before);
    expect(existsSync(`${b.folder}/incoming`)).toBe(false);
  });

  test('over the limit, or cancelled half way', async () => {
    const [a, b] = await team();
    await editKite(a, { count: 2 });
    const [file, before, stop] = [await a.backUp(), await everything(b.db), new AbortController()];
    await expect(b.open({ ...file, sizeBytes: 5e9 })).rejects.toThrow(/limit of 4 GB/);
    await previewProjectFile(b.db, b.files, file);
    await expect(
      applyProjectFile(b.db, b.files, [], {
        signal: stop.signal,
        onProgress: (share) => share > 0.9 && stop.abort(),
      }),
    ).rejects.toThrow(/cancelled/);
    expect(await everything(b.db)).toEqual(before);
  });
});
