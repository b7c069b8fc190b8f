import { createFakeServices } from '@tallyseal/dev/fakes';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { OverlayProvider } from '..';
import { LanguageProvider } from '../../LanguageProvider';
import { ServicesProvider } from '../../services';
import { createAppStore } from '../../store';

/** Renders `element` inside the app's providers, without navigation or a server. */
export function renderComponent(element: ReactElement) {
	const services = createFakeServices({ serverUrl: 'http://unused.invalid' });
	const { store } = createAppStore(services);
	const wrapper = ({ children }: { children: ReactNode }) => (
		<ServicesProvider services={services}>
			<Provider store={store}>
				<LanguageProvider>
					<OverlayProvider>{children}</OverlayProvider>
				</LanguageProvider>
			</Provider>
		</ServicesProvider>
	);
	return render(element, { wrapper });
}
