import {
	type ElectionOverview,
	useExtendElectionMutation,
	useGetElectionOverviewQuery,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { DAY_MS, resolveLocalTime, toLocalTime } from '../editor/local-time';
import { LocalTimeField } from '../editor/LocalTimeField';
import { AmendmentForm, EMPTY_AMENDMENT } from './AmendmentForm';
import { AmendmentLoader } from './AmendmentLoader';

function ExtensionForm({ election }: { election: ElectionOverview }): ReactElement {
	const { t } = useTranslation(['console', 'editor']);
	const { id: electionId, timeZone } = election;
	const { formatZonedTime, formatDuration } = useFormat();
	const [extendElection] = useExtendElectionMutation();
	const closesAt = Date.parse(election.closesAt ?? '');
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
		</AmendmentForm>
	);
}

export function ExtendVotingScreen({ route }: ScreenProps<'ExtendVoting'>): ReactElement {
	const query = useGetElectionOverviewQuery(route.params);
	return query.currentData ? (
		<ExtensionForm election={query.currentData} />
	) : (
		<AmendmentLoader kind="extension" query={query} />
	);
}
