import type { CheckName } from '@tallyseal/protocol';
import type { Localizer } from './localizer';
import type { Fact } from './office-results';
import { identifyOption } from './option-names';
import type { MismatchState } from './state';

/** These compare the record with a value from a link or receipt, which is not recomputed. */
const EXPECTATION_CHECKS: CheckName[] = [
	'expected_config_seal',
	'election_id',
	'expected_results_hash',
];

export interface DifferenceRow {
	key: string;
	name: string;
	officeTitle: string;
	publishedText: string;
	recountedText: string;
}

export interface MismatchDetails {
	/** The hashes or counts that differ, and the ballot at fault. */
	values: (Fact & { isWrong: boolean })[];
	differences: DifferenceRow[];
	/** Everything above as plain text, to send to the organiser. */
	reportText: string;
}

function describeDifferences(
	{ mismatch, configuration, header }: MismatchState,
	localizer: Localizer,
): DifferenceRow[] {
	const { t, format } = localizer;
	return (mismatch.totalDifferences ?? []).flatMap(
		({ officeId, optionId, publishedVotes, recountedVotes }) => {
			const office = configuration?.offices.find(({ id }) => id === officeId);
			if (!office) {
				return [];
			}
			return {
				key: `${officeId}/${optionId}`,
				name: identifyOption(office, optionId, header.closing?.writeIns ?? [], localizer).name,
				officeTitle: office.title,
				publishedText:
					publishedVotes === null
						? t('verification:difference.missing')
						: format.formatNumber(publishedVotes),
				recountedText: format.formatNumber(recountedVotes),
			};
		},
	);
}

/** `linkUrl` is the address at which the reader of the report can repeat the check. */
export function describeMismatch(
	state: MismatchState,
	linkUrl: string,
	localizer: Localizer,
): MismatchDetails {
	const { t } = localizer;
	const { check, message, published, recomputed, receiptHash } = state.mismatch;
	const publishedLabel = t('verification:difference.published');
	const recountedLabel = t('verification:difference.recounted');
	const correctLabel = EXPECTATION_CHECKS.includes(check)
		? t('verification:difference.expected')
		: recountedLabel;
	const values = [
		{ label: publishedLabel, value: published, isWrong: true },
		{ label: correctLabel, value: recomputed, isWrong: false },
		{ label: t('verification:difference.ballot'), value: receiptHash, isWrong: false },
	].flatMap(({ value, ...rest }) => (value === undefined ? [] : { ...rest, value }));
	const differences = describeDifferences(state, localizer);

	const reportLines = [
		[t('verification:verdict.mismatch.title'), state.configuration?.title]
			.filter(Boolean)
			.join(' · '),
		t(`verification:checks.${check}`),
		...differences.map(
			({ name, officeTitle, publishedText, recountedText }) =>
				`${name} (${officeTitle}): ${publishedLabel} ${publishedText}, ${recountedLabel} ${recountedText}`,
		),
		...values.map(({ label, value }) => `${label}: ${value}`),
		`${t('verification:difference.failedCheck')}: ${check} (${message})`,
		linkUrl,
	];
	return { values, differences, reportText: reportLines.join('\n') };
}
