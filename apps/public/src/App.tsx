import { parseAppLink } from '@tallyseal/api';
import { Fragment, type ReactElement } from 'react';
import { useCurrentUrl } from './hooks/use-current-url';
import { HomePage } from './pages/HomePage';
import {
	NewCodePage,
	ResetPasswordPage,
	VerifyEmailPage,
} from './pages/landing/confirmation-pages';
import { LandingPage } from './pages/landing/LandingPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { PollPage } from './pages/poll/PollPage';
import { VerificationPage } from './pages/verification/VerificationPage';

/** Certificates print /v as the address at which to type their code. */
const HOME_PATH_PATTERN = /^\/(v\/?)?$/;

function selectPage(url: string): ReactElement {
	const link = parseAppLink(url);
	if (link === null) {
		return HOME_PATH_PATTERN.test(new URL(url).pathname) ? <HomePage /> : <NotFoundPage />;
	}
	switch (link.kind) {
		case 'credential':
		case 'registration':
		case 'invitation':
		case 'board':
			return <LandingPage link={link} />;
		case 'verifyEmail':
			return <VerifyEmailPage token={link.token} />;
		case 'resetPassword':
			return <ResetPasswordPage token={link.token} />;
		case 'newCode':
			return <NewCodePage token={link.token} />;
		case 'result':
		case 'certificate':
			return <VerificationPage link={link} />;
		case 'poll':
			return <PollPage slug={link.slug} />;
	}
}

export function App(): ReactElement {
	const url = useCurrentUrl();
	// The key gives each link a page with its own state.
	return <Fragment key={url}>{selectPage(url)}</Fragment>;
}
