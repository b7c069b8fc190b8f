// Usage: npx tsx packages/protocol/src/testing/vectors/generate.ts
// Writes only the files that are missing: every release must pass the committed ones.
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { generateBallotVectors } from './generate-ballots';
import { generateBoardVectors } from './generate-board';
import {
	generateConfigurationVectors,
	generateRecords,
	generateTallyVectors,
	generateWriteInVectors,
} from './generate-documents';

async function writeIfMissing(relativePath: string, text: string): Promise<void> {
	const url = new URL(`../../../test-vectors/${relativePath}`, import.meta.url);
	if (existsSync(url)) return;
	await writeFile(url, text);
	console.log(`Wrote ${relativePath}`);
}

const documents = {
	'write-ins.json': generateWriteInVectors(),
	'configurations.json': await generateConfigurationVectors(),
	'ballots.json': await generateBallotVectors(),
	'board.json': await generateBoardVectors(),
	'tallies.json': await generateTallyVectors(),
};
for (const [fileName, document] of Object.entries(documents)) {
	await writeIfMissing(fileName, `${JSON.stringify(document, null, '\t')}\n`);
}
for (const [fileName, text] of Object.entries(await generateRecords())) {
	await writeIfMissing(`records/${fileName}`, text);
}
