// What the app imports as `react-native`: react-native-web, with the system's display settings.
import { type ReactElement, useSyncExternalStore } from 'react';
import {
	type ScaledSize,
	StyleSheet,
	type TextProps,
	useWindowDimensions as useBrowserDimensions,
	Text as WebText,
} from 'react-native';

import { getFontScale } from '../settings';

export * from 'react-native';

const FONT_SCALE = getFontScale();
const DARK_SCHEME_QUERY = matchMedia('(prefers-color-scheme: dark)');

let isDark = DARK_SCHEME_QUERY.matches;
DARK_SCHEME_QUERY.addEventListener('change', (event) => (isDark = event.matches));

function subscribeToColorScheme(onChange: () => void): () => void {
	DARK_SCHEME_QUERY.addEventListener('change', onChange);
	return () => DARK_SCHEME_QUERY.removeEventListener('change', onChange);
}

/** The original reads `matches` on each render, which makes Chromium drop a pending change event. */
export function useColorScheme(): 'light' | 'dark' {
	return useSyncExternalStore(subscribeToColorScheme, () => (isDark ? 'dark' : 'light'));
}

export function useWindowDimensions(): ScaledSize {
	return { ...useBrowserDimensions(), fontScale: FONT_SCALE };
}

function ScaledText({
	allowFontScaling = true,
	maxFontSizeMultiplier,
	style,
	...props
}: TextProps): ReactElement {
	const scale = allowFontScaling ? Math.min(FONT_SCALE, maxFontSizeMultiplier ?? Infinity) : 1;
	const { fontSize, lineHeight } = StyleSheet.flatten(style ?? {});
	const scaledStyle = {
		fontSize: fontSize && fontSize * scale,
		lineHeight: lineHeight && lineHeight * scale,
	};
	return <WebText {...props} style={[style, scaledStyle]} />;
}

export const Text = FONT_SCALE === 1 ? WebText : ScaledText;
