import {
	computeWriteInId,
	type Motion,
	normalizeWriteInName,
	type Office,
} from '@tallyseal/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button, EmptyState, Screen, Text } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { buildContests } from './ballot-form';
import { BallotPages } from './BallotPages';
import type { Choices } from './choices';

interface PreviewOffice {
	id: string;
	title: string;
	seats: number;
	motion: Motion | null;
	candidates: { id: string; name: string; statement: string; photoUri: string | null }[];
}

/** An unpublished ballot, as the editor holds it. */
export interface PreviewBallot {
	title: string;
	allowWriteIns: boolean;
	randomCandidateOrder: boolean;
	offices: PreviewOffice[];
}

function convertOffice({ candidates, ...office }: PreviewOffice): Office {
	return {
		...office,
		candidates: candidates.map(({ id, name, statement }) => ({
			id,
			name,
			statement,
			photoHash: null,
			writeInId: computeWriteInId(office.id, normalizeWriteInName(name)),
		})),
	};
}

/** The voter's pages for a draft. Nothing is encrypted or sent. */
export function BallotPreviewScreen({
	navigation,
	route,
}: ScreenProps<'BallotPreview'>): ReactElement {
	const { t } = useTranslation(['voting', 'editor']);
	const preview = route.params;
	const [contests] = useState(() =>
		buildContests({
			configuration: { ...preview, offices: preview.offices.map(convertOffice) },
			writeIns: [],
			amendments: [],
			orderSeed: createUuid(),
		}),
	);
	const [choices, setChoices] = useState<Choices>({});
	const closePreview = (): void => navigation.pop();

	if (contests.length === 0) {
		return (
			<Screen title={t('preview.label')} leading="close" offlineNotice={false}>
				<EmptyState
					icon="check-to-slot"
					title={t('preview.emptyTitle')}
					message={t('preview.emptyMessage')}
					action={{ label: t('preview.close'), onPress: closePreview }}
				/>
			</Screen>
		);
	}
	const photoUris = Object.fromEntries(
		preview.offices.flatMap(({ candidates }) =>
			candidates.map(({ id, photoUri }) => [id, photoUri ?? undefined]),
		),
	);
	return (
		<BallotPages
			electionTitle={preview.title || t('editor:untitled.election')}
			subtitle={t('preview.label')}
			contests={contests}
			photoUris={photoUris}
			choices={choices}
			onChangeChoice={(officeId, choice) =>
				setChoices((previous) => ({ ...previous, [officeId]: choice }))
			}
			offlineNotice={false}
			isLocked={false}
			renderReviewFooter={() => (
				<>
					<Text variant="supporting" color="textSecondary" align="center">
						{t('preview.note')}
					</Text>
					<Button variant="outline" label={t('preview.close')} onPress={closePreview} />
				</>
			)}
			onClose={closePreview}
		/>
	);
}
