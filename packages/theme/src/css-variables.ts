import { COLORS, type ColorScheme } from './colors';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from './metrics';

const PIXELS_PER_REM = 16;

function declareVariables<Value>(
	prefix: string,
	tokens: Record<string, Value>,
	formatValue: (value: Value) => string,
): string {
	return Object.entries(tokens)
		.map(([name, value]) => {
			const kebabCaseName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
			return `--${prefix}-${kebabCaseName}: ${formatValue(value)};`;
		})
		.join('\n');
}

function declareColors(scheme: ColorScheme): string {
	return declareVariables('color', COLORS[scheme], String);
}

function formatPixels(length: number): string {
	return `${length}px`;
}

/**
 * Returns a style sheet that declares every token on `:root`: `--color-text-secondary`,
 * `--space-lg`, `--radius-card`, `--size-control`, and `--font-card-title` for the `font` shorthand.
 */
export function buildCssVariables(): string {
	const fonts = declareVariables(
		'font',
		TYPOGRAPHY,
		({ fontWeight, fontSize, lineHeight }) =>
			`${fontWeight} ${fontSize / PIXELS_PER_REM}rem/${lineHeight / PIXELS_PER_REM}rem var(--font-family)`,
	);
	return `:root {
color-scheme: light dark;
--font-family: system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
--font-family-mono: ui-monospace, Menlo, Consolas, monospace;
${declareColors('light')}
${declareVariables('space', SPACING, formatPixels)}
${declareVariables('radius', RADII, formatPixels)}
${declareVariables('size', SIZES, formatPixels)}
${fonts}
}
@media (prefers-color-scheme: dark) {
:root {
${declareColors('dark')}
}
}
`;
}
