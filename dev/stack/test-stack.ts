import type { ResultPromise } from 'execa';
import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Backend } from '../scenarios/backend';
import {
	type Command,
	getPagesBuildCommand,
	getPreviewCommand,
	getServerCommands,
	MIGRATE_COMMAND,
	type ServerProcessName,
} from './commands';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './database';
import { runCommand, startProcess, stopProcess, waitForServer } from './processes';
import { createEnvironment, DATABASE_URL, getLocalUrl, type StackConfig } from './settings';

/** What a test needs to know of a running stack; it survives JSON serialisation. */
export interface StackAddresses extends Backend {
	previewUrl: string;
	databaseUrl: string;
	/** The combined output of all processes. */
	logFile: string;
	environment: Record<string, string>;
}

export interface TestStack extends StackAddresses {
	commands: Record<ServerProcessName, Command>;
	processes: Map<string, ResultPromise>;
	/** Starts `command` under `name`, logged and stopped with the stack. */
	startProcess: (name: string, command: Command) => ResultPromise;
	stop: () => Promise<void>;
}

export interface TestStackOptions {
	/** Also builds and serves the public pages and the preview. */
	withFrontends?: boolean;
	environment?: Record<string, string>;
}

async function createConfig(): Promise<StackConfig> {
	const name = `tallyseal_test_${randomBytes(4).toString('hex')}`;
	return {
		ports: {
			api: await getPort(),
			smtp: await getPort(),
			inbox: await getPort(),
			preview: await getPort(),
		},
		databaseUrl: replaceDatabaseName(DATABASE_URL, name),
		redisKeyPrefix: `${name}:`,
		stateDirectory: await mkdtemp(path.join(os.tmpdir(), 'tallyseal-')),
	};
}

/** Starts the real server processes on a new database and free ports. */
export async function startTestStack(options: TestStackOptions = {}): Promise<TestStack> {
	const config = await createConfig();
	const environment = {
		...createEnvironment(config),
		...options.environment,
	};
	const stack: TestStack = {
		serverUrl: getLocalUrl(config.ports.api),
		inboxUrl: getLocalUrl(config.ports.inbox),
		previewUrl: getLocalUrl(config.ports.preview),
		databaseUrl: config.databaseUrl,
		logFile: path.join(config.stateDirectory, 'stack.log'),
		environment,
		commands: getServerCommands(config),
		processes: new Map(),
		startProcess(name, command) {
			const child = startProcess(command, environment, (line) =>
				appendFileSync(stack.logFile, `[${name}] ${line}\n`),
			);
			stack.processes.set(name, child);
			return child;
		},
		async stop() {
			await Promise.all([...stack.processes.values()].map((child) => stopProcess(child)));
			await dropDatabase(config.databaseUrl);
			await rm(config.stateDirectory, { recursive: true });
		},
	};

	try {
		appendFileSync(stack.logFile, '');
		await createDatabaseIfMissing(config.databaseUrl);
		const buildCommands = options.withFrontends
			? [getPagesBuildCommand(config), getPreviewCommand('build', config)]
			: [];
		await Promise.all(
			[MIGRATE_COMMAND, ...buildCommands].map((command) => runCommand(command, environment)),
		);
		void stack.startProcess('worker', stack.commands.worker);
		void stack.startProcess('beat', stack.commands.beat);
		await Promise.all([
			waitForServer(stack.inboxUrl, stack.startProcess('mail', stack.commands.mail)),
			waitForServer(`${stack.serverUrl}/health`, stack.startProcess('api', stack.commands.api)),
			options.withFrontends &&
				waitForServer(
					stack.previewUrl,
					stack.startProcess('preview', getPreviewCommand('preview', config)),
				),
		]);
	} catch (error) {
		console.error(await readFile(stack.logFile, 'utf8'));
		await stack.stop();
		throw error;
	}
	return stack;
}
