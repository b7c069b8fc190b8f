import type { AppLink } from '@tallyseal/api';

export interface LinkTarget {
	name: string;
	params?: object;
}

/** Returns the route that `link` opens, or null if it only opens the app. */
export function getLinkTarget(link: AppLink): LinkTarget | null {
	switch (link.kind) {
		case 'credential':
			return { name: 'CredentialEntry', params: { code: link.code } };
		case 'registration':
			return { name: 'VoterRegistration', params: { electionId: link.electionId } };
		case 'result':
			return {
				name: 'Verification',
				params: { electionId: link.electionId, resultsHash: link.resultsHash },
			};
		case 'certificate':
			return {
				name: 'Verification',
				params: { verifyCode: link.verifyCode, resultsHash: link.resultsHash },
			};
		case 'poll':
			return { name: 'PollResponse', params: { slug: link.slug } };
		case 'verifyEmail':
			return { name: 'ConfirmEmail', params: { token: link.token } };
		case 'resetPassword':
			return { name: 'ResetPassword', params: { token: link.token } };
		case 'newCode':
			return { name: 'ConfirmNewCode', params: { token: link.token } };
		case 'board':
			return { name: 'BoardElection', params: { electionId: link.electionId } };
		case 'invitation':
			return null;
	}
}
