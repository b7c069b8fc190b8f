import {
	type BallotCandidate,
	useGetAmendmentsQuery,
	useWithdrawCandidateMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { AmendmentForm, EMPTY_AMENDMENT } from './AmendmentForm';
import { AmendmentLoader } from './AmendmentLoader';

interface WithdrawalFormProps {
	electionId: string;
	standingCandidates: BallotCandidate[];
}

function WithdrawalForm({ electionId, standingCandidates }: WithdrawalFormProps): ReactElement {
	const { t } = useTranslation('console');
	const [withdrawCandidate] = useWithdrawCandidateMutation();
	const form = useForm({ defaultValues: EMPTY_AMENDMENT });
	const findCandidate = (id: string): BallotCandidate | undefined =>
		standingCandidates.find(({ optionId }) => optionId === id);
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
		</AmendmentForm>
	);
}

export function WithdrawCandidateScreen({ route }: ScreenProps<'WithdrawCandidate'>): ReactElement {
	const query = useGetAmendmentsQuery(route.params);
	return query.currentData ? (
		<WithdrawalForm {...route.params} standingCandidates={query.currentData.standingCandidates} />
	) : (
		<AmendmentLoader kind="withdrawal" query={query} />
	);
}
