import { createLocalPushGateway } from '../notifications';

const MESSAGE = { id: 'offer', title: 'An offer is waiting', body: 'Open Billing.' };

test('the gateway delivers only while a token is registered', async () => {
	const gateway = createLocalPushGateway();
	const handler = jest.fn();
	gateway.onMessage(handler);

	gateway.deliverMessage({ ...MESSAGE, id: 'before' });
	await gateway.register('token');
	gateway.deliverMessage(MESSAGE);
	await gateway.register(null);
	gateway.deliverMessage({ ...MESSAGE, id: 'after' });

	expect(handler.mock.calls).toEqual([[MESSAGE]]);
});

test('a removed handler receives nothing', async () => {
	const gateway = createLocalPushGateway();
	const handler = jest.fn();
	await gateway.register('token');

	gateway.onMessage(handler)();
	gateway.deliverMessage(MESSAGE);

	expect(handler).not.toHaveBeenCalled();
});
