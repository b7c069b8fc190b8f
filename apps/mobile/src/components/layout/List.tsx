import { type ReactElement, type ReactNode, useCallback, useContext, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { RADII, SPACING, useAppTheme } from '../../theme';
import { Divider } from './Card';
import { NESTED_BODY_LAYOUT, ScreenBodyContext, useRefreshControl } from './ScreenBody';
import { SectionHeading } from './Section';
import { useRevealFocusedInput } from './use-reveal-focused-input';

export interface ListProps<Item> extends Pick<
	FlatListProps<Item>,
	'onEndReached' | 'initialNumToRender' | 'testID'
> {
	items: readonly Item[];
	getKey: (item: Item) => string;
	renderItem: (item: Item, index: number) => ReactNode;
	/**
	 * `grouped` draws the rows inside one card, and `continuous` does so without dividers. `cards`
	 * only spaces items that draw their own card.
	 */
	appearance?: 'grouped' | 'continuous' | 'cards';
	/** Starts a new group under a heading wherever the title changes between neighbours. */
	getSectionTitle?: (item: Item) => string;
	/** Scrolls with the items: chips, a search field, a banner. */
	header?: ReactNode;
	footer?: ReactNode;
	empty?: ReactNode;
	onRefresh?: () => unknown;
}

function GroupedItem({
	isFirst,
	isLast,
	children,
}: {
	isFirst: boolean;
	isLast: boolean;
	children: ReactNode;
}): ReactElement {
	const { colors } = useAppTheme();
	return (
		<View
			style={[
				styles.groupedItem,
				{ backgroundColor: colors.card, borderColor: colors.cardBorder },
				isFirst && styles.firstItem,
				isLast && styles.lastItem,
			]}
		>
			{children}
		</View>
	);
}

/** The virtualised body of a `Screen` with `body="list"`. */
export function List<Item>({
	items,
	getKey,
	renderItem,
	appearance = 'grouped',
	getSectionTitle,
	header,
	footer,
	empty,
	onRefresh,
	...props
}: ListProps<Item>): ReactElement {
	const { scrollingHeader, bottomInset } = useContext(ScreenBodyContext);
	const listRef = useRef<FlatList<Item>>(null);
	const { viewportRef, onScroll } = useRevealFocusedInput(
		useCallback((offset) => listRef.current?.scrollToOffset({ offset }), []),
	);
	const refreshControl = useRefreshControl(onRefresh);

	const renderCell = ({ item, index }: { item: Item; index: number }): ReactElement => {
		const sectionTitle = getSectionTitle?.(item);
		const isSectionEdge = (neighbour: Item | undefined): boolean =>
			neighbour === undefined || getSectionTitle?.(neighbour) !== sectionTitle;
		const isFirst = isSectionEdge(items[index - 1]);
		const isLast = isSectionEdge(items[index + 1]);
		const content = renderItem(item, index);
		return (
			<View style={[styles.cell, (isLast || appearance === 'cards') && styles.spaced]}>
				{isFirst && sectionTitle ? <SectionHeading title={sectionTitle} /> : null}
				{appearance !== 'cards' ? (
					<GroupedItem isFirst={isFirst} isLast={isLast}>
						{appearance === 'grouped' && !isFirst && <Divider />}
						{content}
					</GroupedItem>
				) : (
					content
				)}
			</View>
		);
	};

	return (
		<View ref={viewportRef} collapsable={false} style={styles.viewport}>
			<ScreenBodyContext value={NESTED_BODY_LAYOUT}>
				<FlatList
					{...props}
					ref={listRef}
					data={items}
					keyExtractor={getKey}
					renderItem={renderCell}
					onScroll={onScroll}
					keyboardShouldPersistTaps="handled"
					// Android's default clipping takes the focus from inputs in rows.
					removeClippedSubviews={false}
					refreshControl={refreshControl}
					contentContainerStyle={[styles.content, { paddingBottom: SPACING.xs + bottomInset }]}
					ListHeaderComponent={
						<>
							{scrollingHeader}
							<View style={[styles.cell, styles.header, Boolean(header) && styles.spaced]}>
								{header}
							</View>
						</>
					}
					ListEmptyComponent={
						empty ? <View style={[styles.cell, styles.spaced]}>{empty}</View> : null
					}
					ListFooterComponent={
						footer ? (
							<View style={[styles.cell, styles.footer, styles.spaced]}>{footer}</View>
						) : null
					}
				/>
			</ScreenBodyContext>
		</View>
	);
}

const styles = StyleSheet.create({
	viewport: { flex: 1 },
	content: { flexGrow: 1 },
	cell: { paddingHorizontal: SPACING.lg },
	spaced: { paddingBottom: SPACING.md },
	header: { paddingTop: SPACING.lg, gap: SPACING.md },
	footer: { gap: SPACING.md },
	groupedItem: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
	firstItem: {
		borderTopWidth: 1,
		borderTopLeftRadius: RADII.card,
		borderTopRightRadius: RADII.card,
	},
	lastItem: {
		borderBottomWidth: 1,
		borderBottomLeftRadius: RADII.card,
		borderBottomRightRadius: RADII.card,
	},
});
