import { Client } from 'pg';

/** Returns every row of every table as text. */
export async function dumpDatabase(databaseUrl) {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query("SELECT schema_to_xml('public', true, false, '') AS dump");
  await client.end();
  return rows[0].dump;
}
