import { createPhone } from '../../test/phone/phone';

const CREATE = 'CREATE TABLE sets (name TEXT, kg REAL, note TEXT)';
const INSERT = 'INSERT INTO sets VALUES (?, ?, ?)';

let phone;
let openSql;

beforeEach(() => {
  phone = createPhone('android');
  ({ openSql } = phone.startServices());
});

test('a new process finds what was committed, and nothing else', async () => {
  const sql = await openSql();
  await sql.execute(CREATE);
  await sql.execute(INSERT, ["Über's dip", -12.5, null]);
  await sql.execute('BEGIN IMMEDIATE');
  await sql.execute(INSERT, ['Lost', 0, null]);

  const reopened = await phone.startServices().openSql();
  expect(await reopened.execute('SELECT * FROM sets')).toEqual([
    { name: "Über's dip", kg: -12.5, note: null },
  ]);
});

test('statements run in order without being awaited, also past a failure', async () => {
  const sql = await openSql();
  const [, , failed, , selected] = await Promise.allSettled([
    sql.execute(CREATE),
    sql.execute(INSERT, ['Dip', 10, null]),
    sql.execute('DELETE FROM missing'),
    sql.execute('UPDATE sets SET kg = kg * 2'),
    sql.execute('SELECT kg FROM sets'),
  ]);
  expect(failed.reason.message).toContain('no such table');
  expect(selected.value).toEqual([{ kg: 20 }]);
});

test.each(['close', 'destroy'])('%s lets a running statement finish first', async (end) => {
  const sql = await openSql();
  const [rows] = await Promise.all([sql.execute('SELECT 1 AS one'), sql[end]()]);
  expect(rows).toEqual([{ one: 1 }]);
  await expect(sql.execute('SELECT 1')).rejects.toThrow('not open');
});

test('destroy leaves no file, and the next open starts empty', async () => {
  const sql = await openSql();
  await sql.execute('PRAGMA journal_mode=WAL');
  await sql.execute(CREATE);
  expect(phone.disk.files()).toContain('databases/rung.db-wal');
  await sql.destroy();
  expect(phone.disk.files()).toEqual([]);
  expect(await (await openSql()).execute('SELECT name FROM sqlite_master')).toEqual([]);
});
