import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING, type Tone } from '../../theme';
import { Icon } from '../basics/Icon';
import type { IconName } from '../basics/icons';
import { IconTile } from '../basics/IconTile';
import { Text } from '../basics/Text';
import { useScaledWidth } from '../basics/use-scaled-width';
import { Touchable } from '../controls/Touchable';

/** Below this scaled width, the leading element moves above the title, so that long words fit. */
const MIN_WIDTH_FOR_ROW = 200;

export interface ListRowContentProps {
	title: string;
	titleColor?: ColorName;
	subtitle?: ReactNode;
	error?: string;
	/** Drawn as an `IconTile`; `leading` takes any other element. */
	icon?: IconName;
	iconTone?: Tone;
	leading?: ReactNode;
	/** Grey text at the end of the row. */
	value?: string;
	trailing?: ReactNode;
	/** Gives the texts the row's full width, for a title such as an email address. */
	isTrailingBelow?: boolean;
	showsChevron?: boolean;
}

export function ListRowContent({
	title,
	titleColor,
	subtitle,
	error,
	icon,
	iconTone,
	leading,
	value,
	trailing,
	isTrailingBelow,
	showsChevron,
}: ListRowContentProps): ReactElement {
	const isStacked = useScaledWidth() < MIN_WIDTH_FOR_ROW;
	const leadingElement = icon ? <IconTile icon={icon} tone={iconTone} /> : leading;
	return (
		<View style={styles.row}>
			{!isStacked && leadingElement}
			<View style={styles.content}>
				<View style={[styles.texts, (isStacked || isTrailingBelow) && styles.wideTexts]}>
					{isStacked && <View style={styles.stackedLeading}>{leadingElement}</View>}
					<Text variant="rowTitle" color={titleColor}>
						{title}
					</Text>
					{subtitle ? (
						<Text variant="supporting" color="textSecondary">
							{subtitle}
						</Text>
					) : null}
					{error ? (
						<Text variant="label" color="error">
							{error}
						</Text>
					) : null}
				</View>
				{value ? (
					<Text variant="supporting" color="textSecondary" style={styles.value}>
						{value}
					</Text>
				) : null}
				{trailing}
			</View>
			{showsChevron && <Icon name="chevron-right" size={13} color="outline" />}
		</View>
	);
}

export interface ListRowProps extends ListRowContentProps {
	/** Makes the row a button with a chevron. `trailing` must then hold no control. */
	onPress?: () => unknown;
	disabled?: boolean;
	'aria-label'?: string;
	testID?: string;
}

/** A row for a `RowGroup`, `Card` or grouped list, which supplies the horizontal padding. */
export function ListRow({
	onPress,
	disabled,
	'aria-label': label,
	testID,
	...content
}: ListRowProps): ReactElement {
	if (onPress === undefined) {
		return (
			<View testID={testID}>
				<ListRowContent {...content} />
			</View>
		);
	}
	return (
		<Touchable
			aria-label={label}
			testID={testID}
			disabled={disabled}
			onPress={() => onPress()}
			style={disabled && styles.disabled}
		>
			<ListRowContent showsChevron {...content} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: 52,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.md,
		paddingVertical: 10,
	},
	// A trailing element wraps under the texts when it would leave them less than their minimum width.
	content: {
		flex: 1,
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		columnGap: SPACING.sm,
		rowGap: SPACING.xs,
	},
	texts: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: 120 },
	wideTexts: { flexBasis: '80%' },
	stackedLeading: { alignSelf: 'flex-start' },
	value: { flexShrink: 1 },
	disabled: { opacity: 0.5 },
});
