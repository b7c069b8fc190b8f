import type { ReactElement, ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, MONOSPACE_FONT, type TextVariant, TYPOGRAPHY } from '../../theme';
import { addAddressBreaks } from './address-breaks';
import { useSurfaceColor } from './header-surface';

export const MAX_FONT_SCALE = 2;
/** Headings scale less than body text, as the platforms' own text styles do. */
const MAX_FONT_SIZE = TYPOGRAPHY.display.fontSize;

export interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
	align?: 'left' | 'center' | 'right';
	monospace?: boolean;
	ref?: Ref<NativeText>;
}

/** The screen reader gets the text without the added breaks, and text that can be copied gets none. */
function getWrappingProps(props: NativeTextProps): NativeTextProps | null {
	const { children, selectable } = props;
	if (typeof children !== 'string' || selectable) {
		return null;
	}
	const breakableText = addAddressBreaks(children);
	const label = props['aria-label'] ?? children;
	return breakableText === children ? null : { children: breakableText, 'aria-label': label };
}

export function Text({
	variant = 'body',
	color = 'text',
	align,
	monospace,
	style,
	...props
}: TextProps): ReactElement {
	const colorValue = useSurfaceColor(color);
	return (
		<NativeText
			maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize)}
			{...props}
			{...getWrappingProps(props)}
			style={[
				TYPOGRAPHY[variant],
				{ color: colorValue, textAlign: align },
				monospace && styles.monospace,
				style,
			]}
		/>
	);
}

/** Emphasises a span inside a `Text`, whose size it inherits. */
export function Strong({
	color = 'text',
	children,
}: {
	color?: ColorName;
	children?: ReactNode;
}): ReactElement {
	const colorValue = useSurfaceColor(color);
	return <NativeText style={[styles.strong, { color: colorValue }]}>{children}</NativeText>;
}

const styles = StyleSheet.create({
	monospace: { fontFamily: MONOSPACE_FONT },
	strong: { fontWeight: '600' },
});
