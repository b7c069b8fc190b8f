import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components';
import { type ServerFile, useFileActions } from './use-server-file';

const ACTION_ICONS = { save: 'download', share: 'arrow-up-from-bracket' } as const;

/** Save and Share, side by side. `compact` is for use inside a card. */
export function FileButtons({
	file,
	compact = false,
}: {
	file: ServerFile;
	compact?: boolean;
}): ReactElement {
	const { t } = useTranslation();
	const { pendingAction, runAction } = useFileActions();
	const variants = compact
		? ({ save: 'tonal', share: 'tonal' } as const)
		: ({ save: 'outline', share: 'primary' } as const);
	return (
		<ButtonRow>
			{(['save', 'share'] as const).map((action) => (
				<Button
					key={action}
					compact={compact}
					variant={variants[action]}
					icon={ACTION_ICONS[action]}
					label={t(`actions.${action}`)}
					busy={pendingAction === action}
					onPress={() => runAction(action, file)}
				/>
			))}
		</ButtonRow>
	);
}
