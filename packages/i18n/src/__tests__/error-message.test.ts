import openapi from '../../../../server/openapi.json';
import { createI18n, getErrorMessage } from '..';

const i18n = createI18n('en');

test('every error code of the server has a text', () => {
	const untranslatedCodes = openapi.components.schemas.ErrorCode.enum.filter(
		(code) => !i18n.exists(`errors:${code}`, { count: 2 }),
	);

	expect(untranslatedCodes).toEqual([]);
});

test('an unknown code gives the generic message', () => {
	expect(getErrorMessage(i18n, { code: 'from_a_newer_server', params: {} })).toBe(
		i18n.t('errors:unexpected_error'),
	);
});

test("placeholder syntax in a user's text stays text", () => {
	const name = '{{count}} $t(actions.add)';

	expect(i18n.t('stepper.increase', { name })).toBe(`Increase: ${name}`);
});
