import { execa } from 'execa';
import getPort from 'get-port';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { waitUntil } from '../scenarios/wait-until';
import { startProcess, stopProcess } from './processes';

/** A Redis server on a free port, for tests that inspect it. */
export interface TestRedis {
	url: string;
	/** Returns every write command since the start, including writes of deleted keys. */
	readWrites: () => Promise<string>;
	stop: () => Promise<void>;
}

export async function startTestRedis(): Promise<TestRedis> {
	const port = String(await getPort());
	const directory = await mkdtemp(path.join(os.tmpdir(), 'tallyseal-redis-'));
	const appendDirectory = path.join(directory, 'appendonlydir');
	const address = ['--bind', '127.0.0.1', '--port', port];
	const storage = ['--dir', directory, '--save', '', '--appendonly', 'yes'];
	const server = startProcess(['redis-server', ...address, ...storage], {}, () => {});
	await waitUntil(`Redis on port ${port}`, async () => {
		const { stdout } = await execa('redis-cli', ['-p', port, 'ping'], { reject: false });
		return stdout === 'PONG';
	});

	return {
		url: `redis://127.0.0.1:${port}/0`,
		async readWrites() {
			const names = await readdir(appendDirectory);
			const files = names.map((name) => readFile(path.join(appendDirectory, name), 'latin1'));
			return (await Promise.all(files)).join('\n');
		},
		async stop() {
			await stopProcess(server);
			await rm(directory, { recursive: true });
		},
	};
}
