import { randomBytes } from 'node:crypto';
import type { Backend } from './backend';
import { waitUntil } from './wait-until';

export interface MailMessage {
	to: string;
	subject: string;
	text: string;
	html: string;
	replyTo: string | null;
}

export function createUniqueAddress(localPart = 'user'): string {
	return `${localPart}.${randomBytes(3).toString('hex')}@example.org`;
}

/** Returns the messages to `address`, oldest first. */
export async function listMessages({ inboxUrl }: Backend, address: string): Promise<MailMessage[]> {
	const response = await fetch(`${inboxUrl}/messages?to=${encodeURIComponent(address)}`);
	return (await response.json()) as MailMessage[];
}

/** Waits for a message to `address` with a link whose path starts with `pathPrefix`; returns the newest such link. */
export function waitForLink(backend: Backend, address: string, pathPrefix: string): Promise<URL> {
	return waitUntil(`a ${pathPrefix} link to ${address}`, async () =>
		(await listMessages(backend, address))
			.flatMap(({ text }) => text.match(/https?:\/\/\S+/g) ?? [])
			.map((link) => new URL(link))
			.filter((url) => url.pathname.startsWith(pathPrefix))
			.at(-1),
	);
}
