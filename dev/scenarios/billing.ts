import path from 'node:path';
import { CLI_COMMAND } from '../stack/commands';
import { ROOT_DIRECTORY } from '../stack/paths';
import { runCommand } from '../stack/processes';

export const SAMPLE_TERMS =
	'Unlimited elections and polls for up to 500 members, for 12 months. Pay by bank transfer within 30 days.';

/** Runs the operator's command for the organisation of the account `email`. */
export function prepareOffer(environment: Record<string, string>, email: string): Promise<void> {
	return runCommand(
		[
			...CLI_COMMAND,
			'prepare-offer',
			`--email=${email}`,
			'--plan=Community',
			`--terms=${SAMPLE_TERMS}`,
			'--amount=240.00',
			'--currency=GBP',
			`--invoice=${path.join(ROOT_DIRECTORY, 'dev/seed/sample-invoice.pdf')}`,
		],
		environment,
	);
}
