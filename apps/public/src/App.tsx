import { parseAppLink } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useCurrentUrl } from './hooks/use-current-url';
import { LandingPage } from './pages/landing/LandingPage';
import { NotFoundPage } from './pages/NotFoundPage';

function selectPage(url: string): ReactElement {
	const link = parseAppLink(url);
	switch (link?.kind) {
		case 'credential':
		case 'registration':
		case 'invitation':
		case 'board':
			return <LandingPage link={link} />;
		default:
			return <NotFoundPage />;
	}
}

export function App(): ReactElement {
	const url = useCurrentUrl();
	// The key gives each link a page with its own state.
	return <div key={url}>{selectPage(url)}</div>;
}
