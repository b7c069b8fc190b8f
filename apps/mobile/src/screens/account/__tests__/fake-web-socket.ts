/** A socket that connects to nothing. A test plays the server through `getLastSocket()`. */
export class FakeWebSocket {
	static instances: FakeWebSocket[] = [];

	onopen: (() => void) | null = null;
	onmessage: ((event: { data: string }) => void) | null = null;
	onclose: ((event: { code: number }) => void) | null = null;
	send = jest.fn();
	close = jest.fn();

	constructor(readonly url: string) {
		FakeWebSocket.instances.push(this);
	}

	receive(message: object) {
		this.onmessage?.({ data: JSON.stringify(message) });
	}
}

export function getLastSocket() {
	return FakeWebSocket.instances.at(-1)!;
}

beforeEach(() => {
	FakeWebSocket.instances = [];
	Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
