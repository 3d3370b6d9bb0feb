import pg from 'pg';
import { serverEnvironment } from './environment';

const pool = new pg.Pool({
  connectionString: serverEnvironment.DATABASE_URL,
  max: 2,
  allowExitOnIdle: true,
});

export async function runQuery(text, values = []) {
  return (await pool.query(text, values)).rows;
}

export async function insertRow(tableName, row) {
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map((_, index) => `$${index + 1}`);
  const [insertedRow] = await runQuery(
    `insert into ${tableName} (${columnNames}) values (${placeholders}) returning *`,
    Object.values(row),
  );
  return insertedRow;
}
