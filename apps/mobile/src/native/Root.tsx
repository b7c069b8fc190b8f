import { type ReactElement, useMemo } from 'react';

import { App } from '../App';
import { createNativeServices } from './services';

interface RootProps {
	/** The build setting, which `MainActivity` and `AppDelegate` pass as an initial property. */
	serverUrl: string;
}

export function Root({ serverUrl }: RootProps): ReactElement {
	const services = useMemo(() => createNativeServices(serverUrl), [serverUrl]);
	return <App services={services} />;
}
