import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { useFormat } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { joinDetails } from '../editor/describe-draft';
import { MINUTE_MS } from '../editor/local-time';
import type { DraftItem } from './console-items';

export function DraftCard({ draft, now }: { draft: DraftItem; now: number }): ReactElement {
	const { t } = useTranslation(['console', 'editor']);
	const navigation = useRootNavigation();
	const { formatRelativeTime } = useFormat();
	const { id, title, officeCount, motionCount, editedAt, syncStatus } = draft;
	const editTime =
		now - Date.parse(editedAt) < MINUTE_MS
			? t('draft.editedNow')
			: t('draft.edited', { time: formatRelativeTime(editedAt, now) });
	return (
		<RowGroup>
			<ListRow
				icon="pen"
				iconTone={syncStatus === 'conflict' ? 'error' : 'neutral'}
				title={title || t('editor:untitled.election')}
				subtitle={joinDetails(
					officeCount > 0 && t('draft.officeCount', { count: officeCount }),
					motionCount > 0 && t('draft.motionCount', { count: motionCount }),
					syncStatus ? t('editor:status.local') : editTime,
				)}
				error={syncStatus === 'conflict' ? t('draft.conflict') : undefined}
				onPress={() =>
					navigation.navigate(syncStatus === 'conflict' ? 'DraftConflict' : 'ElectionEditor', {
						electionId: id,
					})
				}
			/>
		</RowGroup>
	);
}
