import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { COLORS, type Colors, type ColorScheme } from '@tallyseal/theme';
import { useMemo } from 'react';
import { Platform, useColorScheme } from 'react-native';

export {
	type ColorName,
	RADII,
	SIZES,
	SPACING,
	type TextVariant,
	type Tone,
	TONE_COLORS,
	TYPOGRAPHY,
} from '@tallyseal/theme';

export interface AppTheme {
	scheme: ColorScheme;
	colors: Colors;
}

const THEMES: Record<ColorScheme, AppTheme> = {
	light: { scheme: 'light', colors: COLORS.light },
	dark: { scheme: 'dark', colors: COLORS.dark },
};

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Returns the colours for the system's light or dark setting. */
export function useAppTheme(): AppTheme {
	return THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

export function useNavigationTheme(): Theme {
	const { scheme, colors } = useAppTheme();
	return useMemo(
		() => ({
			...(scheme === 'dark' ? DarkTheme : DefaultTheme),
			colors: {
				primary: colors.primary,
				background: colors.background,
				card: colors.card,
				text: colors.text,
				border: colors.divider,
				notification: colors.error,
			},
		}),
		[scheme, colors],
	);
}
