import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks';
import { RADII, SIZES, SPACING, type Tone, TONE_COLORS, useAppTheme } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

/** A selected chip scrolls to this distance from the left edge, which keeps its neighbour visible. */
const SELECTED_CHIP_INSET = 64;

export interface ChipOption<Value> {
	value: Value;
	label: string;
	count?: number;
	countTone?: Tone;
}

interface ChipsProps<Value> {
	options: readonly ChipOption<Value>[];
	value: Value;
	onChange: (value: Value) => void;
}

/** A scrolling row of filters, of which one is selected. */
export function Chips<Value extends string | number>({
	options,
	value,
	onChange,
}: ChipsProps<Value>): ReactElement {
	const { colors } = useAppTheme();
	const { formatNumber } = useFormat();
	const scrollRef = useRef<ScrollView>(null);
	const chipOffsetsRef = useRef(new Map<Value, number>());
	const scrollToChip = (chipValue: Value): void => {
		const offset = chipOffsetsRef.current.get(chipValue) ?? 0;
		scrollRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_CHIP_INSET) });
	};
	const selectChip = (chipValue: Value): void => {
		scrollToChip(chipValue);
		onChange(chipValue);
	};
	return (
		<ScrollView
			ref={scrollRef}
			horizontal
			scrollsToTop={false}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			onLayout={() => scrollToChip(value)}
			onContentSizeChange={() => scrollToChip(value)}
			style={styles.scroller}
		>
			<View role="tablist" style={styles.row}>
				{options.map(({ value: optionValue, label, count, countTone = 'neutral' }) => {
					const isSelected = optionValue === value;
					return (
						<Touchable
							key={optionValue}
							role="tab"
							aria-selected={isSelected}
							onLayout={({ nativeEvent }) =>
								chipOffsetsRef.current.set(optionValue, nativeEvent.layout.x)
							}
							onPress={() => selectChip(optionValue)}
							style={styles.target}
						>
							<View
								style={[
									styles.chip,
									{
										backgroundColor: isSelected ? colors.primary : colors.card,
										borderColor: isSelected ? colors.primary : colors.cardBorder,
									},
								]}
							>
								<Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
									{label}
								</Text>
								{count !== undefined && (
									<Text
										variant="label"
										color={isSelected ? 'onPrimary' : TONE_COLORS[countTone].foreground}
									>
										{formatNumber(count)}
									</Text>
								)}
							</View>
						</Touchable>
					);
				})}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scroller: {
		flexGrow: 0,
		flexShrink: 0,
		marginHorizontal: -SPACING.lg,
		marginVertical: -SPACING.xs,
	},
	row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
	target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
	chip: {
		flexDirection: 'row',
		gap: 6,
		paddingHorizontal: 14,
		paddingVertical: 7,
		borderWidth: 1,
		borderRadius: RADII.full,
	},
});
