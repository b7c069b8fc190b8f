import { LANGUAGES } from '..';
import { loadI18n } from '../load-i18n';
import { RESOURCES } from '../resources';

test.each(LANGUAGES)('loads the same %s strings that the app bundles', async (language) => {
	const instance = await loadI18n(language);

	expect(instance.getDataByLanguage(language)).toEqual(RESOURCES[language]);
});

test('loads another language only when it is selected', async () => {
	const instance = await loadI18n('de');
	expect(instance.hasResourceBundle('pl', 'common')).toBe(false);

	await instance.changeLanguage('pl');

	expect(instance.t('actions.cancel')).toBe('Anuluj');
});
