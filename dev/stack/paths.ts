import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

// Run tools as `python -m`: `poetry -C server install` gives their scripts a relative shebang.
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

export function getNodeToolPath(name: string): string {
	return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}
