// All lengths are density-independent pixels.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { inset: 8, card: 12, dialog: 16, header: 24, full: 999 } as const;

export const SIZES = { touchTarget: 44, control: 48 } as const;

export const TYPOGRAPHY = {
	display: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
	figure: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
	title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
	cardTitle: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
	rowTitle: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
	body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
	label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
	supporting: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
	badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
	caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
