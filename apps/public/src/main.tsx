import { loadI18n } from '@tallyseal/i18n/load-i18n';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import 'virtual:tokens.css';
import { App } from './App';
import { getInitialLanguage } from './language';
import { store } from './store';
import './styles/base.css';
import './styles/components.css';
import './styles/layout.css';
import './styles/results.css';

void loadI18n(getInitialLanguage()).then((i18n) => {
	createRoot(document.getElementById('root')!).render(
		<StrictMode>
			<Provider store={store}>
				<I18nextProvider i18n={i18n}>
					<App />
				</I18nextProvider>
			</Provider>
		</StrictMode>,
	);
});
