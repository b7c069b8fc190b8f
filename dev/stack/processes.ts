import { execa, type ResultPromise } from 'execa';
import { waitUntil } from '../scenarios/wait-until';
import type { Command } from './commands';
import { ROOT_DIRECTORY } from './paths';

export async function runCommand(
	[file, ...commandArguments]: Command,
	environment: Record<string, string>,
): Promise<void> {
	await execa(file, commandArguments, { cwd: ROOT_DIRECTORY, env: environment });
}

/** Starts a long-running process that ends with this one. `onLine` receives its stdout and stderr. */
export function startProcess(
	[file, ...commandArguments]: Command,
	environment: Record<string, string>,
	onLine: (line: string) => void,
): ResultPromise {
	const child = execa(file, commandArguments, {
		cwd: ROOT_DIRECTORY,
		env: environment,
		stdin: 'ignore',
		all: true,
		buffer: false,
		reject: false,
	});
	void (async () => {
		for await (const line of child.iterable({ from: 'all' })) {
			onLine(line);
		}
	})();
	return child;
}

export async function stopProcess(
	child: ResultPromise,
	signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
	child.kill(signal);
	await child;
}

/** Waits until `url` answers, and fails at once if `child`, which serves it, exits. */
export async function waitForServer(url: string, child: ResultPromise): Promise<void> {
	await waitUntil(url, () => {
		if (child.exitCode !== null) {
			throw new Error(`The process for ${url} exited with status ${child.exitCode}`);
		}
		return fetch(url).catch(() => null);
	});
}
