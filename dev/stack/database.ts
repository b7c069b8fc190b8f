import pg from 'pg';

const MAINTENANCE_DATABASE = 'postgres';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
	const url = new URL(databaseUrl);
	url.pathname = name;
	return url.href;
}

function getDatabaseName(databaseUrl: string): string {
	return new URL(databaseUrl).pathname.slice(1);
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase<Row extends object = Record<string, unknown>>(
	databaseUrl: string,
	statement: string,
	parameters: unknown[] = [],
): Promise<Row[]> {
	const client = new pg.Client(databaseUrl);
	await client.connect();
	try {
		return (await client.query<Row>(statement, parameters)).rows;
	} finally {
		await client.end();
	}
}

export function queryCluster(
	databaseUrl: string,
	statement: string,
	parameters: unknown[] = [],
): Promise<object[]> {
	return queryDatabase(
		replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
		statement,
		parameters,
	);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
	const name = getDatabaseName(databaseUrl);
	const rows = await queryCluster(databaseUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [
		name,
	]);
	if (rows.length === 0) {
		await queryCluster(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
	}
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
	const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
	await queryCluster(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
