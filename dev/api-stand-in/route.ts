import type { ErrorCode } from '@tallyseal/api';
import type { EndpointArguments, EndpointName, EndpointResult } from '../scenarios/api-client';
import type { MailMessage } from '../scenarios/inbox';

/** One running stand-in. */
export interface StandInContext {
	serverUrl: string;
	/** Push a message here to deliver it. */
	messages: MailMessage[];
}

/** Handlers by generated endpoint name; each takes the arguments of that endpoint's hook. */
export type StandInRoutes = {
	[Name in EndpointName]?: (
		endpointArguments: EndpointArguments<Name>,
		context: StandInContext,
		sessionToken: string | null,
	) => EndpointResult<Name> | Promise<EndpointResult<Name>>;
};

export class StandInError extends Error {
	constructor(
		readonly status: number,
		readonly code: ErrorCode,
		readonly params: Record<string, unknown> = {},
	) {
		super(code);
	}
}

/** Declares one feature's data. The returned function gives that data for one stand-in. */
export function defineState<State extends object>(
	createState: () => State,
): (context: StandInContext) => State {
	const states = new WeakMap<StandInContext, State>();
	return (context) => {
		const state = states.get(context) ?? createState();
		states.set(context, state);
		return state;
	};
}
