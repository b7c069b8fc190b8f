import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { TestVectors } from './types';

/** Jest compiles this module to CommonJS, which has no `import.meta`. */
const VECTORS_DIRECTORY = path.join(__dirname, '../../../test-vectors');

function readText(relativePath: string): string {
	return readFileSync(path.join(VECTORS_DIRECTORY, relativePath), 'utf8');
}

export function loadTestVectors(): TestVectors {
	const recordNames = readdirSync(path.join(VECTORS_DIRECTORY, 'records'));
	return {
		writeIns: JSON.parse(readText('write-ins.json')),
		configurations: JSON.parse(readText('configurations.json')),
		ballots: JSON.parse(readText('ballots.json')),
		board: JSON.parse(readText('board.json')),
		tallies: JSON.parse(readText('tallies.json')),
		records: Object.fromEntries(recordNames.map((name) => [name, readText(`records/${name}`)])),
	};
}
