import { skipToken } from '@reduxjs/toolkit/query';
import { useGetMemberQuery, useListCustomColumnsQuery } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { MemberEditor } from './MemberEditor';

/** Loads what the editor starts with. Without `memberId`, the editor adds a member. */
function MemberLoader({ title, memberId }: { title: string; memberId?: string }): ReactElement {
	const columns = useListCustomColumnsQuery();
	const details = useGetMemberQuery(memberId ? { memberId } : skipToken);
	const member = memberId ? details.currentData : null;
	if (member !== undefined && columns.currentData) {
		return <MemberEditor title={title} member={member} customLabels={columns.currentData.labels} />;
	}
	return (
		<Screen title={title}>
			<QueryState<unknown> query={member === undefined ? details : columns}>
				{() => null}
			</QueryState>
		</Screen>
	);
}

export function NewMemberScreen(): ReactElement {
	const { t } = useTranslation('directory');
	return <MemberLoader title={t('editor.newTitle')} />;
}

export function EditMemberScreen({ route }: ScreenProps<'EditMember'>): ReactElement {
	const { t } = useTranslation('directory');
	return <MemberLoader title={t('editor.title')} memberId={route.params.memberId} />;
}
