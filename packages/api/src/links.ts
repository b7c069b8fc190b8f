/** A link that opens the app or, where it is not installed, a public page. */
export type AppLink =
	| { kind: 'credential'; code?: string }
	| { kind: 'registration'; electionId: string }
	| { kind: 'result'; electionId: string; resultsHash?: string }
	| { kind: 'certificate'; verifyCode: string; resultsHash?: string }
	| { kind: 'poll'; slug: string }
	| { kind: 'verifyEmail'; token: string }
	| { kind: 'resetPassword'; token: string }
	| { kind: 'newCode'; token: string }
	| { kind: 'invitation' }
	| { kind: 'board'; electionId: string };

// Groups: path, fragment. React Native's URL class does not parse custom schemes.
const URL_PATTERN = /^[a-z]+:\/\/[^/?#]+([^?#]*?)\/?(?:\?[^#]*)?(?:#(.*))?$/i;
// Groups: prefix, id.
const PATH_WITH_ID_PATTERN = /^(.+)\/([\w-]+)$/;

function parseFixedPath(path: string, fragment: string | undefined): AppLink | null {
	const token = fragment ?? '';
	switch (path) {
		case '/c':
			return { kind: 'credential', code: fragment };
		case '/l/verify-email':
			return { kind: 'verifyEmail', token };
		case '/l/reset-password':
			return { kind: 'resetPassword', token };
		case '/l/new-code':
			return { kind: 'newCode', token };
		case '/l/invitation':
			return { kind: 'invitation' };
		default:
			return null;
	}
}

function parsePathWithId(path: string, fragment: string | undefined): AppLink | null {
	const [, prefix, id = ''] = PATH_WITH_ID_PATTERN.exec(path) ?? [];
	switch (prefix) {
		case '/r':
			return { kind: 'registration', electionId: id };
		case '/e':
			return { kind: 'result', electionId: id, resultsHash: fragment };
		case '/v':
			return { kind: 'certificate', verifyCode: id, resultsHash: fragment };
		case '/p':
			return { kind: 'poll', slug: id };
		case '/l/board':
			return { kind: 'board', electionId: id };
		default:
			return null;
	}
}

/** Returns null when `url` is not one of the app's links. The host is not checked. */
export function parseAppLink(url: string): AppLink | null {
	const [, path = '', rawFragment] = URL_PATTERN.exec(url.trim()) ?? [];
	const fragment = rawFragment || undefined;
	return parseFixedPath(path, fragment) ?? parsePathWithId(path, fragment);
}

/** Builds the URL of `link` on `baseUrl`, which has no trailing slash. */
export function buildAppLink(baseUrl: string, link: AppLink): string {
	const buildUrl = (path: string, fragment?: string): string =>
		fragment ? `${baseUrl}${path}#${fragment}` : `${baseUrl}${path}`;
	switch (link.kind) {
		case 'credential':
			return buildUrl('/c', link.code);
		case 'registration':
			return buildUrl(`/r/${link.electionId}`);
		case 'result':
			return buildUrl(`/e/${link.electionId}`, link.resultsHash);
		case 'certificate':
			return buildUrl(`/v/${link.verifyCode}`, link.resultsHash);
		case 'poll':
			return buildUrl(`/p/${link.slug}`);
		case 'verifyEmail':
			return buildUrl('/l/verify-email', link.token);
		case 'resetPassword':
			return buildUrl('/l/reset-password', link.token);
		case 'newCode':
			return buildUrl('/l/new-code', link.token);
		case 'invitation':
			return buildUrl('/l/invitation');
		case 'board':
			return buildUrl(`/l/board/${link.electionId}`);
	}
}
