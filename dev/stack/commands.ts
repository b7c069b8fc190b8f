import path from 'node:path';
import { getNodeToolPath, PYTHON_PATH } from './paths';
import type { StackConfig } from './settings';

/** An executable and its arguments, run from the repository's root. */
export type Command = [string, ...string[]];

export const CLI_COMMAND: Command = [PYTHON_PATH, '-m', 'tallyseal'];

export const MIGRATE_COMMAND: Command = [...CLI_COMMAND, 'migrate'];

export type ServerProcessName = 'api' | 'worker' | 'beat' | 'mail';

export function getServerCommands({
	ports,
	stateDirectory,
}: StackConfig): Record<ServerProcessName, Command> {
	const celery: Command = [PYTHON_PATH, '-m', 'celery', '--quiet', '--app=tallyseal.worker'];
	return {
		api: [
			PYTHON_PATH,
			'-m',
			'uvicorn',
			'--factory',
			'tallyseal.app:create_app',
			`--port=${ports.api}`,
			'--no-access-log',
		],
		worker: [...celery, 'worker', '--concurrency=2', '--without-mingle', '--without-gossip'],
		beat: [...celery, 'beat', `--schedule=${path.join(stateDirectory, 'beat-schedule')}`],
		mail: [PYTHON_PATH, 'dev/mail/server.py'],
	};
}

export function getPagesBuildCommand({ stateDirectory }: StackConfig): Command {
	return [
		getNodeToolPath('vite'),
		'build',
		'apps/public',
		`--outDir=${path.join(stateDirectory, 'pages')}`,
		'--emptyOutDir',
		'--logLevel=error',
	];
}

export function getPreviewCommand(
	subcommand: 'dev' | 'build' | 'preview',
	{ ports, stateDirectory }: StackConfig,
): Command {
	const outputOption = `--outDir=${path.join(stateDirectory, 'preview')}`;
	const listenOptions = ['--host=127.0.0.1', `--port=${ports.preview}`, '--strictPort'];
	const options = {
		dev: listenOptions,
		build: [outputOption, '--emptyOutDir'],
		preview: [outputOption, ...listenOptions],
	}[subcommand];
	return [getNodeToolPath('vite'), subcommand, 'dev/preview', '--logLevel=error', ...options];
}
