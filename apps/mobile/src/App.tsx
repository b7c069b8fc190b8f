import { type ReactElement, useState } from 'react';
import { AppRoot } from './AppRoot';
import type { Services } from './services';
import { createAppStore } from './store';

export function App({ services }: { services: Services }): ReactElement {
	const [{ store, persistor }] = useState(() => createAppStore(services));
	return <AppRoot services={services} store={store} persistor={persistor} />;
}
