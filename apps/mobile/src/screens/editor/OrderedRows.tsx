import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
	IconButton,
	LinkButton,
	ListRow,
	type ListRowProps,
	Row,
	RowGroup,
} from '../../components';

interface OrderedRowsProps<Item> {
	items: Item[];
	/** Apart from `title`, `subtitle` and `error`, the result must depend on `item` alone. */
	describeItem: (item: Item) => ListRowProps;
	onMove: (fromIndex: number, toIndex: number) => void;
	/** Under the rows, opposite the Reorder link. */
	extraAction?: ReactElement | false;
}

/** Each keystroke changes the draft; only the edited item's row, of up to 100, renders again. */
const ItemRow = memo(
	function ItemRow({ row }: { item: unknown; row: ListRowProps }): ReactElement {
		return <ListRow {...row} />;
	},
	(previous, next) =>
		previous.item === next.item &&
		previous.row.title === next.row.title &&
		previous.row.subtitle === next.row.subtitle &&
		previous.row.error === next.row.error,
);

/** A card of rows, with a mode in which each row has buttons to move it up and down. */
export function OrderedRows<Item extends { id: string }>({
	items,
	describeItem,
	onMove,
	extraAction,
}: OrderedRowsProps<Item>): ReactElement {
	const { t } = useTranslation('editor');
	const [isReordering, setIsReordering] = useState(false);
	const canReorder = items.length > 1;

	const renderRow = (item: Item, index: number): ReactElement => {
		const row = describeItem(item);
		if (!isReordering || !canReorder) {
			return <ItemRow key={item.id} item={item} row={row} />;
		}
		const moveButtons = (
			<Row gap="none">
				<IconButton
					icon="arrow-up"
					label={t('order.moveUp', { name: row.title })}
					disabled={index === 0}
					onPress={() => onMove(index, index - 1)}
				/>
				<IconButton
					icon="arrow-down"
					label={t('order.moveDown', { name: row.title })}
					disabled={index === items.length - 1}
					onPress={() => onMove(index, index + 1)}
				/>
			</Row>
		);
		return <ListRow key={item.id} title={row.title} trailing={moveButtons} />;
	};

	return (
		<>
			{items.length > 0 && <RowGroup>{items.map(renderRow)}</RowGroup>}
			{(canReorder || extraAction) && (
				<Row spread wrap>
					{extraAction}
					{canReorder && (
						<LinkButton
							icon={isReordering ? 'check' : 'arrows-up-down'}
							label={t(isReordering ? 'order.finish' : 'order.start')}
							onPress={() => setIsReordering(!isReordering)}
						/>
					)}
				</Row>
			)}
		</>
	);
}
