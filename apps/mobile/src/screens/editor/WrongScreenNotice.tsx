import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';

const NOTICES = {
	ElectionEditor: { icon: 'pen', key: 'unpublished' },
	ElectionOverview: { icon: 'lock', key: 'frozen' },
} as const;

interface WrongScreenNoticeProps {
	electionId: string;
	/** The screen for the election's state: the editor for a draft, otherwise the overview. */
	routeName: keyof typeof NOTICES;
}

/** Says why the current screen cannot show the election, and offers the one that can. */
export function WrongScreenNotice({ electionId, routeName }: WrongScreenNoticeProps): ReactElement {
	const { t } = useTranslation('editor');
	const navigation = useRootNavigation();
	const { icon, key } = NOTICES[routeName];
	return (
		<EmptyState
			icon={icon}
			title={t(`${key}.title`)}
			message={t(`${key}.message`)}
			action={{
				label: t(`${key}.action`),
				onPress: () => navigation.replace(routeName, { electionId }),
			}}
		/>
	);
}
