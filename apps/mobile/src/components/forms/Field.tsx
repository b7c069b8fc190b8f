import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, useAppTheme } from '../../theme';
import { useAnnouncement } from '../basics/accessibility';
import { Text } from '../basics/Text';
import { Note } from '../layout/Note';
import { Row, Stack } from '../layout/Stack';

export interface FieldProps {
	label: string;
	/** At the end of the label's line; usually a `LinkButton`. */
	labelAction?: ReactNode;
	hint?: string;
	error?: string;
}

/** The label above any input, and its error or hint below. */
export function Field({
	label,
	labelAction,
	hint,
	error,
	children,
}: FieldProps & { children: ReactNode }): ReactElement {
	useAnnouncement(error);
	return (
		<Stack style={styles.field}>
			<Row spread wrap>
				<Text variant="label" style={styles.label}>
					{label}
				</Text>
				{labelAction}
			</Row>
			{children}
			{error ? (
				<View role="alert">
					<Note icon="circle-exclamation" tone="error">
						{error}
					</Note>
				</View>
			) : hint ? (
				<Text variant="supporting" color="textSecondary">
					{hint}
				</Text>
			) : null}
		</Stack>
	);
}

interface InputFrameProps {
	isFocused?: boolean;
	isInvalid?: boolean;
	isDisabled?: boolean;
	children: ReactNode;
}

export function InputFrame({
	isFocused,
	isInvalid,
	isDisabled,
	children,
}: InputFrameProps): ReactElement {
	const { colors } = useAppTheme();
	const validColor = isFocused ? colors.primary : colors.outline;
	return (
		<View
			style={[
				styles.frame,
				(isFocused || isInvalid) && styles.emphasisedFrame,
				{
					borderColor: isInvalid ? colors.error : validColor,
					backgroundColor: isDisabled ? colors.inset : colors.card,
				},
			]}
		>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	label: { flexShrink: 1 },
	// Border and padding add up to the same size in both states, so the text does not move.
	frame: {
		minHeight: SIZES.control,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.sm,
		borderRadius: RADII.card,
		borderWidth: 1,
		paddingVertical: 1,
		paddingHorizontal: SPACING.md,
	},
	emphasisedFrame: { borderWidth: 2, paddingVertical: 0, paddingHorizontal: SPACING.md - 1 },
});
