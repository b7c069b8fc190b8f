import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, VerdictCard } from '../../../components';
import type { MemberProps } from '../member-context';
import { MemberScreen } from '../MemberScreen';
import { useBoardText } from '../use-board-text';

/** The server contradicts what this device remembers, so the device does nothing with the key. */
export function ConflictView({
	context,
	conflict,
}: MemberProps & { conflict: unknown }): ReactElement {
	const { t } = useTranslation('board');
	const { describeError } = useBoardText(context.board);
	return (
		<MemberScreen context={context} title={t('key.title')}>
			<VerdictCard
				tone="error"
				symbol="cross"
				title={t('conflict.title')}
				message={describeError(conflict)}
			/>
			<Note icon="shield-halved">{t('conflict.keyIsKept')}</Note>
		</MemberScreen>
	);
}
