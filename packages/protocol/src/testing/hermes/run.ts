/** Runs TypeScript in the Hermes VM of `hermes-engine-cli`. Node only. */
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
	linux: 'linux64-bin',
	darwin: 'osx-bin',
	win32: 'win64-bin',
};

async function bundleProgram(entryPath: string, input: unknown): Promise<string> {
	const contents = `
		import '@tallyseal/protocol/testing/hermes-globals';
		import { main } from ${JSON.stringify(entryPath)};
		main(JSON.parse(${JSON.stringify(JSON.stringify(input))})).then(
			(output) => print(JSON.stringify({ output })),
			(error) => print(JSON.stringify({ error: String(error.stack ?? error) })),
		);`;
	const { outputFiles } = await build({
		stdin: { contents, resolveDir: path.dirname(entryPath) },
		bundle: true,
		write: false,
		// This VM is older than the app's. It has BigInt and generators, but no async arrow functions,
		// classes or block scoping.
		target: 'es2020',
		supported: { 'async-await': false },
	});
	const result = await transformAsync(outputFiles.map(({ text }) => text).join(''), {
		configFile: false,
		compact: false,
		plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
	});
	return result?.code ?? '';
}

/** Calls `async main(input)`, which the module at `entryPath` exports. Both values pass as JSON. */
export async function runOnHermes<Output>(
	entryPath: string,
	input: unknown = null,
): Promise<Output> {
	const manifestPath = createRequire(entryPath).resolve('hermes-engine-cli/package.json');
	const hermesPath = path.join(
		manifestPath,
		'..',
		BINARY_DIRECTORIES[process.platform] ?? '',
		'hermes',
	);
	const directory = await mkdtemp(path.join(tmpdir(), 'tallyseal-hermes-'));
	try {
		const programPath = path.join(directory, 'program.js');
		await writeFile(programPath, await bundleProgram(entryPath, input));
		const { stdout } = await promisify(execFile)(hermesPath, ['-O', '-w', programPath], {
			maxBuffer: Infinity,
		});
		const { output, error } = JSON.parse(stdout) as { output: Output; error?: string };
		if (error !== undefined) throw new Error(`Hermes: ${error}`);
		return output;
	} finally {
		await rm(directory, { recursive: true });
	}
}
