// `npm run dev`: starts the server, its workers, the mail inbox, Metro and the preview.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { waitUntil } from './scenarios/wait-until';
import { describeLogins } from './seed/logins';
import { seedOnce } from './seed/seed';
import {
	type Command,
	getPagesBuildCommand,
	getPreviewCommand,
	getServerCommands,
	MIGRATE_COMMAND,
} from './stack/commands';
import { createDatabaseIfMissing } from './stack/database';
import { ROOT_DIRECTORY } from './stack/paths';
import { findMissingPrerequisites } from './stack/prerequisites';
import { runCommand, startProcess, stopProcess } from './stack/processes';
import { createEnvironment, DATABASE_URL, getLocalUrl, type StackConfig } from './stack/settings';

const METRO_PORT = 8081;

const config: StackConfig = {
	ports: { api: 8000, smtp: 1025, inbox: 8025, preview: 5173 },
	databaseUrl: DATABASE_URL,
	redisKeyPrefix: 'tallyseal_dev:',
	stateDirectory: path.join(ROOT_DIRECTORY, 'dev/.state'),
};
const environment = createEnvironment(config);
const backend = {
	serverUrl: getLocalUrl(config.ports.api),
	inboxUrl: getLocalUrl(config.ports.inbox),
};

const problems = await findMissingPrerequisites();
if (problems.length > 0) {
	console.error(problems.join('\n'));
	process.exit(1);
}

await mkdir(config.stateDirectory, { recursive: true });
await createDatabaseIfMissing(config.databaseUrl);
await Promise.all([
	runCommand(MIGRATE_COMMAND, environment),
	runCommand(getPagesBuildCommand(config), environment),
]);

const serverCommands = getServerCommands(config);
const commands: Record<string, Command> = {
	...serverCommands,
	api: [...serverCommands.api, '--reload', '--reload-dir=server/src'],
	pages: [...getPagesBuildCommand(config), '--watch', '--no-emptyOutDir'],
	preview: getPreviewCommand('dev', config),
	metro: [
		'npm',
		'start',
		'--silent',
		'--workspace=apps/mobile',
		'--',
		`--port=${METRO_PORT}`,
		'--no-interactive',
	],
};
const children = Object.entries(commands).map(([name, command]) =>
	startProcess(command, environment, (line) => console.log(`[${name}] ${line}`)),
);

async function stopAll(exitCode: number): Promise<never> {
	await Promise.all(children.map((child) => stopProcess(child)));
	process.exit(exitCode);
}

process.on('SIGINT', () => void stopAll(0));
void Promise.race(children).then(() => stopAll(1));

for (const url of [`${backend.serverUrl}/health`, backend.inboxUrl]) {
	await waitUntil(url, () => fetch(url).catch(() => null));
}
const votingCodes = await seedOnce(backend, config);

console.log(`
Tallyseal is running. Ctrl-C stops it.

  App preview           ${getLocalUrl(config.ports.preview)}
  Mail inbox            ${backend.inboxUrl}
  API and public pages  ${backend.serverUrl}
  Metro                 ${getLocalUrl(METRO_PORT)}

${describeLogins(votingCodes)}
`);
