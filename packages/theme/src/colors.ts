const LIGHT_COLORS = {
	background: '#f5f6f8',
	card: '#ffffff',
	inset: '#f0f2f5',
	text: '#000000',
	textSecondary: '#5f6368',
	primary: '#1769c9',
	onPrimary: '#ffffff',
	primaryTint: '#e8f1fc',
	success: '#1b7a34',
	successTint: '#e6f4ea',
	warning: '#806600',
	warningTint: '#fff6d6',
	error: '#c62828',
	errorTint: '#fdecea',
	header: '#1769c9',
	headerInset: '#1055a6',
	/** Fill of a button or badge on the header; its label uses `header`. */
	headerControl: '#ffffff',
	onHeader: '#ffffff',
	onHeaderSecondary: '#e8f1fc',
	outline: '#80868b',
	divider: '#e5e5e5',
	track: '#e5e5e5',
	cardBorder: 'rgba(128, 128, 128, 0.22)',
	scrim: 'rgba(0, 0, 0, 0.5)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
	background: '#0d0d0d',
	card: '#1e1e1e',
	inset: '#2a2a2a',
	text: '#ebebeb',
	textSecondary: '#9a9a9a',
	primary: '#4d9fe6',
	onPrimary: '#0d0d0d',
	primaryTint: '#14304a',
	success: '#51b269',
	successTint: '#16351f',
	warning: '#e6c65c',
	warningTint: '#33300f',
	error: '#ff8a80',
	errorTint: '#331616',
	header: '#123d6e',
	headerInset: '#0c2b4f',
	headerControl: '#e8f1fc',
	onHeader: '#ffffff',
	onHeaderSecondary: '#c5dbf5',
	outline: '#7a7a7a',
	divider: '#333333',
	track: '#383838',
	cardBorder: 'rgba(128, 128, 128, 0.22)',
	scrim: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Scanners need dark modules on a light ground in both schemes. */
export const QR_COLORS = { foreground: '#000000', background: '#ffffff' } as const;

/** The meaning of a status, which selects a foreground and a tint. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; tint: ColorName }> = {
	neutral: { foreground: 'textSecondary', tint: 'inset' },
	primary: { foreground: 'primary', tint: 'primaryTint' },
	success: { foreground: 'success', tint: 'successTint' },
	warning: { foreground: 'warning', tint: 'warningTint' },
	error: { foreground: 'error', tint: 'errorTint' },
};
