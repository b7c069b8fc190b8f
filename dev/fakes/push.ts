import {
	createLocalPushGateway,
	type LocalPushGateway,
	type PushMessage,
} from '../../apps/mobile/src/services';

export const SAMPLE_PUSH_MESSAGES: PushMessage[] = [
	{ id: 'bounce', title: 'A notice bounced', body: 'Correct the address and send it again.' },
	{ id: 'offer', title: 'An offer is waiting', body: 'Open Billing to read its terms.' },
];

/** Creates a gateway that delivers `script` each time that a token is registered. */
export function createScriptedPushGateway(script: PushMessage[]): LocalPushGateway {
	const gateway = createLocalPushGateway();
	return {
		...gateway,
		async register(token) {
			await gateway.register(token);
			script.forEach(gateway.deliverMessage);
		},
	};
}
