import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components';
import { useRootNavigation } from '../../../navigation/use-root-navigation';
import { BoardHero } from '../BoardHero';
import type { MemberProps } from '../member-context';
import { MemberList } from '../MemberRow';
import { MemberScreen } from '../MemberScreen';

/** The member began on another device. A share can be moved here only after step 3. */
export function MissingKeyView({
	context,
	canReceive,
}: MemberProps & { canReceive: boolean }): ReactElement {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	const { board } = context;
	const { electionId } = board;
	return (
		<MemberScreen
			context={context}
			title={t('key.title')}
			hero={<BoardHero board={board} />}
			footer={
				canReceive && (
					<Button
						icon="mobile-screen"
						label={t('missing.receive')}
						onPress={() => navigation.navigate('ReceiveKey', { electionId })}
					/>
				)
			}
		>
			<Banner
				tone="warning"
				icon="mobile-screen"
				title={t('missing.title')}
				message={t(canReceive ? 'missing.moveIt' : 'missing.finishThere')}
			/>
			<MemberList board={board} />
			<Banner
				tone="neutral"
				title={t('missing.lostTitle')}
				message={t(board.state === 'draft' ? 'missing.lostInDraft' : 'missing.lostAfterPublish', {
					count: board.threshold,
				})}
			/>
		</MemberScreen>
	);
}
