// What the app imports as `react-native`: react-native-web, plus the font scale that it lacks.
import type { ReactElement } from 'react';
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
