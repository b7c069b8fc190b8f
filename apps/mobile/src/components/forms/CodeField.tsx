import { formatCode } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '../../services';
import { MONOSPACE_FONT } from '../../theme';
import { LinkButton } from '../controls/LinkButton';
import { sanitiseCodeInput } from './code-input';
import { TextField, type TextFieldProps } from './TextField';

const MAX_FONT_SIZE = 28;
/** Padding of the screen, card and frame on both sides. */
const HORIZONTAL_PADDING = 96;
/** Advance width of a monospaced glyph in ems, rounded up. */
const GLYPH_WIDTH = 0.62;

interface CodeFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'kind'> {
	symbolCount: number;
	/** The symbols without dashes. */
	value: string;
	onChangeCode: (code: string) => void;
	/** Extracts the code from typed or pasted text that may be a link. */
	extractCode?: (text: string) => string;
}

/** An input for a base32 code, displayed in groups of four, with a Paste button. */
export function CodeField({
	symbolCount,
	value,
	onChangeCode,
	extractCode,
	...props
}: CodeFieldProps): ReactElement {
	const { t } = useTranslation();
	const { clipboard } = useServices();
	const { width } = useWindowDimensions();
	const placeholder = formatCode('X'.repeat(symbolCount));
	const fontSize = Math.min(
		MAX_FONT_SIZE,
		Math.floor((width - HORIZONTAL_PADDING) / (placeholder.length * GLYPH_WIDTH)),
	);
	const changeText = (text: string): void =>
		onChangeCode(sanitiseCodeInput(extractCode?.(text) ?? text, symbolCount));
	return (
		<TextField
			labelAction={
				<LinkButton
					icon="paste"
					label={t('actions.paste')}
					onPress={async () => changeText(await clipboard.getText())}
				/>
			}
			placeholder={placeholder}
			autoCapitalize="characters"
			autoComplete="off"
			autoCorrect={false}
			spellCheck={false}
			allowFontScaling={false}
			{...props}
			value={formatCode(value)}
			onChangeText={changeText}
			style={[styles.input, { fontSize }]}
		/>
	);
}

const styles = StyleSheet.create({
	input: { minHeight: 58, fontFamily: MONOSPACE_FONT, fontWeight: '600', textAlign: 'center' },
});
