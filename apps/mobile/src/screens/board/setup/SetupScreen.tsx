import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardHero } from '../BoardHero';
import type { MemberProps } from '../member-context';
import { MemberList } from '../MemberRow';
import { MemberScreen } from '../MemberScreen';

/** The frame of every setup step: the board's stage above `children`, and its members below. */
export function SetupScreen({
	context,
	footer,
	children,
}: MemberProps & { footer?: ReactNode; children: ReactNode }): ReactElement {
	const { t } = useTranslation('board');
	return (
		<MemberScreen
			context={context}
			title={t('setup.title')}
			hero={<BoardHero board={context.board} />}
			footer={footer}
		>
			{children}
			<MemberList board={context.board} />
		</MemberScreen>
	);
}
