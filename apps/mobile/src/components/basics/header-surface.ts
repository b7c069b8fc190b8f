import { createContext, useContext } from 'react';

import { type ColorName, useAppTheme } from '../../theme';

/** True inside a screen's blue header, where components switch to the header's colours. */
export const HeaderSurfaceContext = createContext(false);

const HEADER_COLOR_NAMES: Partial<Record<ColorName, ColorName>> = {
	text: 'onHeader',
	textSecondary: 'onHeaderSecondary',
	primary: 'onHeader',
	inset: 'headerInset',
	track: 'headerInset',
};

export function useIsOnHeader(): boolean {
	return useContext(HeaderSurfaceContext);
}

/** Resolves `name` for the current scheme and surface. */
export function useSurfaceColor(name: ColorName): string {
	const { colors } = useAppTheme();
	return colors[useIsOnHeader() ? (HEADER_COLOR_NAMES[name] ?? name) : name];
}
