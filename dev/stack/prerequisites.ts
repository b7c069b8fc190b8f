import { once } from 'node:events';
import net from 'node:net';
import { queryCluster } from './database';
import { PYTHON_PATH } from './paths';
import { runCommand } from './processes';
import { DATABASE_URL, REDIS_URL } from './settings';

async function connectToRedis(): Promise<void> {
	const { hostname, port } = new URL(REDIS_URL);
	const socket = net.connect(Number(port || 6379), hostname);
	await once(socket, 'connect');
	socket.destroy();
}

/** Returns one line for each missing prerequisite, with what to do about it. */
export async function findMissingPrerequisites(): Promise<string[]> {
	const problems = await Promise.all([
		runCommand([PYTHON_PATH, '-c', 'import tallyseal, fastapi'], {}).then(
			() => null,
			() => "The server's packages are missing: run `poetry -C server install`.",
		),
		queryCluster(DATABASE_URL, 'SELECT 1').then(
			() => null,
			(error: Error) =>
				`Cannot use PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message}): start it, or set DATABASE_URL.`,
		),
		connectToRedis().then(
			() => null,
			() => `Cannot reach Redis at ${new URL(REDIS_URL).host}: start it, or set REDIS_URL.`,
		),
	]);
	return problems.filter((problem) => problem !== null);
}
