import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Backend } from '../scenarios/backend';
import { matchOperation } from './operations';
import { type StandInContext, StandInError, type StandInRoutes } from './route';
import { ROUTES } from './routes';

export interface StandIn extends Backend, StandInContext {
	/** This instance's handlers. A test may replace one to script a reply. */
	routes: StandInRoutes;
	stop: () => Promise<void>;
}

type Handler = (
	endpointArguments: object,
	context: StandInContext,
	sessionToken: string | null,
) => unknown;

async function handleRequest(standIn: StandIn, request: http.IncomingMessage): Promise<unknown> {
	const url = new URL(request.url ?? '/', standIn.serverUrl);
	if (url.pathname === '/messages') {
		return standIn.messages.filter(({ to }) => to === url.searchParams.get('to'));
	}
	const operation = matchOperation(request.method ?? 'GET', url.pathname);
	const handler = operation && (standIn.routes as Record<string, Handler>)[operation.endpointName];
	if (!operation || !handler) {
		throw new Error(`The stand-in has no handler for ${request.method} ${url.pathname}`);
	}
	const body =
		request.headers['content-type'] === 'application/json' ? await json(request) : undefined;
	return handler(
		{
			...Object.fromEntries(url.searchParams),
			...operation.pathParameters,
			[operation.bodyName]: body,
		},
		standIn,
		request.headers.authorization?.replace('Bearer ', '') ?? null,
	);
}

/** Starts the in-memory API on a free port. It also serves its own inbox. */
export async function startStandIn(): Promise<StandIn> {
	const server = http.createServer((request, response) => {
		const sendJson = (status: number, body: unknown): void => {
			response
				.writeHead(status, { 'Content-Type': 'application/json' })
				.end(JSON.stringify(body ?? null));
		};
		handleRequest(standIn, request).then(
			(body) => sendJson(200, body),
			(error: Error) =>
				error instanceof StandInError
					? sendJson(error.status, {
							code: error.code,
							message: error.message,
							params: error.params,
						})
					: sendJson(500, { code: 'stand_in_failure', message: error.message, params: {} }),
		);
	});
	// The app shares this thread. If a render blocks it past the timeout, as on a cold Jest cache,
	// the timer would reset a connection that the app has just sent a request on.
	server.keepAliveTimeout = 0;
	await once(server.listen(0, '127.0.0.1'), 'listening');
	const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
	const standIn: StandIn = {
		serverUrl,
		inboxUrl: serverUrl,
		messages: [],
		routes: { ...ROUTES },
		async stop() {
			server.close().closeAllConnections();
			await once(server, 'close');
		},
	};
	return standIn;
}
