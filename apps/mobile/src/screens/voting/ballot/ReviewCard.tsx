import { MOTION_OPTION_IDS } from '@tallyseal/protocol';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Banner, Card, IconTile, LinkButton, Row, Text } from '../../../components';
import { useBallot } from './ballot-context';
import type { Contest } from './ballot-form';
import type { ResolvedChoice } from './choices';

const ANSWER_ICONS = { yes: 'check', no: 'xmark', abstain: 'minus' } as const;

function ChosenRow({
	leading,
	name,
	isWriteIn,
}: {
	leading: ReactNode;
	name: string;
	isWriteIn?: boolean;
}): ReactElement {
	const { t } = useTranslation('voting');
	return (
		<Row accessible gap="md">
			{leading}
			<Row fill spread wrap gap="xs">
				<Text variant="rowTitle" style={styles.shrinking}>
					{name}
				</Text>
				{isWriteIn && <Badge icon="pen" label={t('candidate.writeIn')} />}
			</Row>
		</Row>
	);
}

interface ReviewCardProps {
	contest: Contest;
	resolved: ResolvedChoice;
	onChange: () => void;
}

export function ReviewCard({ contest, resolved, onChange }: ReviewCardProps): ReactElement {
	const { t } = useTranslation(['voting', 'results']);
	const { photoUris, isLocked } = useBallot();
	const { office, candidates } = contest;
	const { optionIds, writeIn, voteCount, problem } = resolved;
	const answer = MOTION_OPTION_IDS.find((id) => optionIds.includes(id));
	const unusedVoteCount = office.seats - voteCount;
	return (
		<Card role="group" aria-label={office.title}>
			<Row spread wrap>
				<Text role="heading" variant="label" color="textSecondary" style={styles.title}>
					{office.title}
				</Text>
				{!isLocked && (
					<LinkButton
						label={t('review.change')}
						aria-label={t('review.changeOffice', { office: office.title })}
						onPress={onChange}
					/>
				)}
			</Row>
			{answer && (
				<ChosenRow
					leading={<IconTile round size={44} icon={ANSWER_ICONS[answer]} />}
					name={t(`results:motion.answers.${answer}`)}
				/>
			)}
			{candidates
				.filter(({ id }) => optionIds.includes(id))
				.map(({ id, name, isWriteIn }) => (
					<ChosenRow
						key={id}
						leading={<Avatar name={name} photoUri={photoUris[id]} />}
						name={name}
						isWriteIn={isWriteIn}
					/>
				))}
			{writeIn && (
				<>
					<ChosenRow isWriteIn leading={<Avatar name={writeIn.name} />} name={writeIn.name} />
					<Banner
						tone={writeIn.kind === 'rejected' ? 'warning' : 'neutral'}
						icon={writeIn.kind === 'new' ? 'eye' : undefined}
						message={t(`writeIn.notes.${writeIn.kind}`)}
					/>
				</>
			)}
			{problem && <Banner tone="error" message={t(`problems.${problem}`)} />}
			{!problem && unusedVoteCount > 0 && (
				<Banner
					tone="warning"
					message={
						voteCount === 0
							? t('review.blank')
							: t('review.unusedVotes', { count: unusedVoteCount })
					}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	title: { flexGrow: 1, flexBasis: '60%' },
	shrinking: { flexShrink: 1 },
});
