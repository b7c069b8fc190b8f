import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ListRow, Note, RowGroup, Sheet, Stack, Text } from '../../../components';
import { useRootNavigation } from '../../../navigation/use-root-navigation';
import { BoardHero } from '../BoardHero';
import type { MemberProps } from '../member-context';
import { MemberList } from '../MemberRow';
import { MemberScreen } from '../MemberScreen';
import { MoveKeyRow } from '../move/MoveKeyRow';
import { useBoardText } from '../use-board-text';
import { FingerprintCode } from './FingerprintCode';

/** The member holds a confirmed share, and voting has not closed. */
export function KeyView({
	context,
	fingerprint,
}: MemberProps & { fingerprint: string }): ReactElement {
	const { t } = useTranslation('board');
	const navigation = useRootNavigation();
	const { board, membership } = context;
	const { electionId } = board;
	const { closeTime } = useBoardText(board);
	const [isFingerprintShown, setIsFingerprintShown] = useState(false);
	const extension = membership.publication?.amendments
		.filter(({ kind }) => kind === 'extension')
		.pop();

	return (
		<MemberScreen
			context={context}
			title={t('key.title')}
			hero={<BoardHero board={board} />}
			footer={
				<Button
					icon="shield-halved"
					label={t('check.title')}
					onPress={() => navigation.navigate('CheckKey', { electionId })}
				/>
			}
		>
			{board.stage === 'confirmations' && (
				<Banner tone="primary" message={t('key.othersComparing')} />
			)}
			{board.stage === 'ready' && (
				<Banner
					tone="primary"
					icon="calendar-day"
					title={
						board.state === 'draft'
							? t('key.awaitingPublish')
							: t(extension ? 'key.extendedTo' : 'key.closesAt', { time: closeTime })
					}
					message={extension ? t('key.reason', { reason: extension.reason }) : t('key.mailAtClose')}
				/>
			)}
			<MemberList board={board} />
			<RowGroup>
				<ListRow
					icon="fingerprint"
					title={t('fingerprint.show')}
					subtitle={t('fingerprint.showHint')}
					onPress={() => setIsFingerprintShown(true)}
				/>
				<MoveKeyRow electionId={electionId} />
			</RowGroup>
			<Note icon="triangle-exclamation">{t('key.keepApp')}</Note>
			<Sheet
				visible={isFingerprintShown}
				title={t('fingerprint.title')}
				onClose={() => setIsFingerprintShown(false)}
			>
				<Stack>
					<Text color="textSecondary">{t('fingerprint.sameForAll')}</Text>
					<FingerprintCode fingerprint={fingerprint} />
				</Stack>
			</Sheet>
		</MemberScreen>
	);
}
