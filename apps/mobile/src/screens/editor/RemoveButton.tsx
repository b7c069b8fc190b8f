import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useOnLeave } from './use-on-leave';

interface RemoveButtonProps {
	kind: 'office' | 'motion' | 'candidate' | 'field';
	/** An item that the user leaves blank is removed without confirmation. */
	isBlank: boolean;
	onRemove: () => void;
}

/** Removes the item that the current screen edits, and leaves the screen. */
export function RemoveButton({ kind, isBlank, onRemove }: RemoveButtonProps): ReactElement {
	const { t } = useTranslation(['editor', 'common']);
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	useOnLeave(() => isBlank && onRemove());

	const removeItem = async (): Promise<void> => {
		const confirmation = {
			title: t(`${kind}.removeTitle`),
			message: t(`${kind}.removeMessage`),
			confirmLabel: t('common:actions.remove'),
			destructive: true,
		};
		if (isBlank || (await confirm(confirmation))) {
			navigation.goBack();
			onRemove();
		}
	};
	return (
		<Button variant="dangerText" icon="trash" label={t(`${kind}.remove`)} onPress={removeItem} />
	);
}
