// Builds the Android and iOS release bundles into build/, checks that they hold no development
// code, and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const HERMESC_BY_OS = {
	darwin: 'osx-bin/hermesc',
	linux: 'linux64-bin/hermesc',
	win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_PATH = /^dev\/|^(apps|packages)\/.*\/(testing|__tests__)\//;

const require = createRequire(import.meta.url);
const appDirectory = fileURLToPath(new URL('..', import.meta.url));
const workspaceRoot = path.resolve(appDirectory, '../..');
const outputDirectory = path.join(appDirectory, 'build');

function resolvePackageFile(packageName, ...segments) {
	return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), ...segments);
}

function runCommand(executable, commandArguments) {
	execFileSync(executable, commandArguments, { cwd: appDirectory, stdio: 'inherit' });
}

function findDevelopmentSources(sourceMapPath) {
	const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
	return sources
		.map((source) => path.relative(workspaceRoot, source).replaceAll(path.sep, '/'))
		.filter((source) => DEVELOPMENT_PATH.test(source));
}

function buildBundle(platform) {
	const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
	runCommand(process.execPath, [
		resolvePackageFile('react-native', 'cli.js'),
		'bundle',
		`--platform=${platform}`,
		'--entry-file=index.js',
		'--dev=false',
		// As in Gradle and Xcode builds: hermesc makes minification unnecessary.
		'--minify=false',
		`--bundle-output=${bundlePath}`,
		`--sourcemap-output=${bundlePath}.map`,
	]);

	const developmentSources = findDevelopmentSources(`${bundlePath}.map`);
	if (developmentSources.length > 0) {
		throw new Error(
			`The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
		);
	}

	const hermesc = resolvePackageFile('hermes-compiler', 'hermesc', HERMESC_BY_OS[process.platform]);
	const bytecodePath = `${bundlePath}.hbc`;
	runCommand(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
	console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}

mkdirSync(outputDirectory, { recursive: true });
buildBundle('android');
buildBundle('ios');
