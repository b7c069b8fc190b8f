import { buildCssVariables, COLORS } from '..';

test('dark colours are declared only inside the media query', () => {
	const [lightRules, darkRules] = buildCssVariables().split('@media (prefers-color-scheme: dark)');
	expect(lightRules).toContain(`--color-text-secondary: ${COLORS.light.textSecondary};`);
	expect(darkRules).toContain(`--color-text-secondary: ${COLORS.dark.textSecondary};`);
});

test('fonts are declared in rem, so that they follow the browser text size', () => {
	expect(buildCssVariables()).toContain(
		'--font-card-title: 600 1.25rem/1.75rem var(--font-family);',
	);
});
