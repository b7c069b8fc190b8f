import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function getPythonToolPath(name: string): string {
	return path.join(ROOT_DIRECTORY, 'server/.venv/bin', name);
}

export function getNodeToolPath(name: string): string {
	return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}
