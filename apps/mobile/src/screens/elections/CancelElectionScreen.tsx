import { useCancelElectionMutation } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { AmendmentForm, EMPTY_AMENDMENT } from './AmendmentForm';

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
