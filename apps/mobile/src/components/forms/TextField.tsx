import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { SIZES, SPACING, TYPOGRAPHY, useAppTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import type { IconName } from '../basics/icons';
import { MAX_FONT_SCALE } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Field, type FieldProps, InputFrame } from './Field';

const NO_CORRECTION_PROPS = {
	autoCapitalize: 'none',
	autoCorrect: false,
	spellCheck: false,
} as const;

const KIND_PROPS = {
	text: {},
	name: { autoCapitalize: 'words', autoCorrect: false },
	email: { ...NO_CORRECTION_PROPS, inputMode: 'email', autoComplete: 'email' },
	number: { inputMode: 'numeric' },
	password: { ...NO_CORRECTION_PROPS, autoComplete: 'current-password' },
	newPassword: { ...NO_CORRECTION_PROPS, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface InputProps extends TextInputProps {
	icon?: IconName;
	/** Usually an `IconButton`. */
	trailing?: ReactNode;
	isInvalid?: boolean;
	ref?: Ref<TextInput>;
}

function Input({
	icon,
	trailing,
	isInvalid,
	onFocus,
	onBlur,
	style,
	...props
}: InputProps): ReactElement {
	const { colors, scheme } = useAppTheme();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<InputFrame isFocused={isFocused} isInvalid={isInvalid} isDisabled={props.editable === false}>
			{icon && <Icon name={icon} size={14} />}
			<TextInput
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				placeholderTextColor={colors.textSecondary}
				keyboardAppearance={scheme}
				{...props}
				onFocus={(event) => {
					setIsFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setIsFocused(false);
					onBlur?.(event);
				}}
				style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
			/>
			{trailing && <View style={styles.trailing}>{trailing}</View>}
		</InputFrame>
	);
}

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'isInvalid'> {
	/** Selects the keypad and autofill. The password kinds add a reveal button. */
	kind?: keyof typeof KIND_PROPS;
}

export function TextField({
	label,
	labelAction,
	hint,
	error,
	kind = 'text',
	...props
}: TextFieldProps): ReactElement {
	const { t } = useTranslation();
	const [isRevealed, setIsRevealed] = useState(false);
	const isPassword = kind === 'password' || kind === 'newPassword';
	return (
		<Field label={label} labelAction={labelAction} hint={hint} error={error}>
			<Input
				aria-label={label}
				accessibilityHint={error ?? hint}
				isInvalid={Boolean(error)}
				secureTextEntry={isPassword && !isRevealed}
				trailing={
					isPassword && (
						<IconButton
							icon={isRevealed ? 'eye-slash' : 'eye'}
							color="textSecondary"
							label={t(isRevealed ? 'form.hideSecret' : 'form.showSecret')}
							onPress={() => setIsRevealed(!isRevealed)}
						/>
					)
				}
				{...KIND_PROPS[kind]}
				{...props}
			/>
		</Field>
	);
}

interface SearchFieldProps {
	/** The placeholder and the accessible name. */
	label: string;
	value: string;
	onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
	const { t } = useTranslation();
	return (
		<Input
			{...NO_CORRECTION_PROPS}
			role="searchbox"
			aria-label={label}
			placeholder={label}
			icon="magnifying-glass"
			enterKeyHint="search"
			maxLength={100}
			value={value}
			onChangeText={onChangeText}
			trailing={
				value !== '' && (
					<IconButton
						icon="circle-xmark"
						color="textSecondary"
						label={t('form.clearSearch')}
						onPress={() => onChangeText('')}
					/>
				)
			}
		/>
	);
}

const styles = StyleSheet.create({
	// The frame shows the focus, so the input draws no outline of its own.
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: SIZES.touchTarget,
		paddingHorizontal: 0,
		paddingVertical: SPACING.sm,
		fontSize: TYPOGRAPHY.body.fontSize,
		outlineStyle: 'solid',
		outlineWidth: 0,
	},
	multiline: { minHeight: 112, maxHeight: 220, paddingTop: SPACING.md, textAlignVertical: 'top' },
	trailing: { marginRight: -10, marginLeft: -SPACING.sm },
});
