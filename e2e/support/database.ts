import { queryDatabase } from '@tallyseal/dev/stack/database';

/** Returns every row of every table as text, with binary columns in hex. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
	const tables = await queryDatabase<{ content: string }>(
		databaseUrl,
		`SELECT query_to_xml(format('SELECT item::text FROM %I AS item', tablename), false, false, '') AS content
		FROM pg_tables WHERE schemaname = 'public'`,
	);
	return tables.map(({ content }) => content).join('\n');
}
