import { setRunningStack } from '@tallyseal/dev/stack/running-stack';
import { startTestStack } from '@tallyseal/dev/stack/test-stack';
import { cp } from 'node:fs/promises';

export default async function startStack(): Promise<() => Promise<void>> {
	const stack = await startTestStack({ withFrontends: true });
	setRunningStack(stack);
	return async () => {
		await cp(stack.logFile, new URL('test-results/stack.log', import.meta.url));
		await stack.stop();
	};
}
