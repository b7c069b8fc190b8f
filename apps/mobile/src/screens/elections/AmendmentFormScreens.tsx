import {
	type BallotCandidate,
	useCancelElectionMutation,
	useExtendElectionMutation,
	useGetAmendmentsQuery,
	useGetElectionOverviewQuery,
	useWithdrawCandidateMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QueryState, SelectField } from '../../components';
import { useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { DAY_MS, resolveLocalTime, toLocalTime } from '../editor/local-time';
import { LocalTimeField } from '../editor/LocalTimeField';
import { AmendmentForm, EMPTY_AMENDMENT } from './AmendmentForm';

export function ExtendVotingScreen({ route }: ScreenProps<'ExtendVoting'>): ReactElement {
	const { t } = useTranslation(['console', 'editor']);
	const { electionId } = route.params;
	const { formatZonedTime, formatDuration } = useFormat();
	const [extendElection] = useExtendElectionMutation();
	const query = useGetElectionOverviewQuery({ electionId });
	const timeZone = query.currentData?.timeZone ?? 'UTC';
	const closesAt = Date.parse(query.currentData?.closesAt ?? '');
	const resolveTime = (localTime: string): number => resolveLocalTime(localTime, timeZone) ?? NaN;

	const form = useForm({ defaultValues: EMPTY_AMENDMENT });
	const { field, fieldState } = useController({
		control: form.control,
		name: 'localClosesAt',
		rules: {
			required: t('editor:errors.close_time_missing'),
			validate: (localTime) => resolveTime(localTime) > closesAt || t('errors.extension_not_later'),
		},
	});

	return (
		<AmendmentForm
			kind="extension"
			form={form}
			describeEffect={({ localClosesAt }) =>
				t('amendments.extension.effect', {
					time: formatZonedTime(resolveTime(localClosesAt), timeZone, 'fullDateTime'),
					duration: formatDuration(resolveTime(localClosesAt) - closesAt),
				})
			}
			onSubmit={({ reason, localClosesAt }) =>
				extendElection({ electionId, extensionRequest: { reason, localClosesAt } }).unwrap()
			}
		>
			<QueryState query={query}>
				{() => (
					<LocalTimeField
						label={t('amendments.extension.newTime')}
						hint={t('amendments.extension.currentTime', {
							time: formatZonedTime(closesAt, timeZone),
						})}
						value={field.value || null}
						suggestedValue={toLocalTime(closesAt + DAY_MS, timeZone)}
						timeZone={timeZone}
						error={fieldState.error?.message}
						onChange={field.onChange}
					/>
				)}
			</QueryState>
		</AmendmentForm>
	);
}

export function WithdrawCandidateScreen({ route }: ScreenProps<'WithdrawCandidate'>): ReactElement {
	const { t } = useTranslation('console');
	const { electionId } = route.params;
	const [withdrawCandidate] = useWithdrawCandidateMutation();
	const query = useGetAmendmentsQuery({ electionId });
	const form = useForm({ defaultValues: EMPTY_AMENDMENT });
	const findCandidate = (id: string): BallotCandidate | undefined =>
		query.currentData?.standingCandidates.find(({ optionId }) => optionId === id);
	const { field, fieldState } = useController({
		control: form.control,
		name: 'optionId',
		rules: {
			validate: (id) =>
				findCandidate(id) !== undefined || t('amendments.withdrawal.chooseCandidate'),
		},
	});
	const candidate = findCandidate(field.value);

	return (
		<AmendmentForm
			kind="withdrawal"
			form={form}
			describeEffect={() =>
				t('amendments.withdrawal.effect', { name: candidate?.name, office: candidate?.officeTitle })
			}
			onSubmit={({ reason, optionId }) =>
				withdrawCandidate({
					electionId,
					withdrawalRequest: { reason, officeId: candidate?.officeId ?? '', optionId },
				}).unwrap()
			}
		>
			<QueryState query={query}>
				{({ standingCandidates }) => (
					<SelectField
						label={t('amendments.withdrawal.candidate')}
						options={standingCandidates.map(({ optionId, name, officeTitle }) => ({
							value: optionId,
							label: name,
							description: officeTitle,
						}))}
						hint={candidate?.officeTitle}
						value={field.value}
						error={fieldState.error?.message}
						onChange={field.onChange}
					/>
				)}
			</QueryState>
		</AmendmentForm>
	);
}

export function CancelElectionScreen({ route }: ScreenProps<'CancelElection'>): ReactElement {
	const { t } = useTranslation('console');
	const { electionId } = route.params;
	const [cancelElection] = useCancelElectionMutation();
	const form = useForm({ defaultValues: EMPTY_AMENDMENT });
	return (
		<AmendmentForm
			kind="cancellation"
			form={form}
			describeEffect={() => t('amendments.cancellation.effect')}
			onSubmit={({ reason }) =>
				cancelElection({ electionId, cancellationRequest: { reason } }).unwrap()
			}
		/>
	);
}
