import {
	type AddVotersRequest,
	type ElectionState,
	invalidateServerData,
	useAddVotersMutation,
	useGetRollSummaryQuery,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Button,
	EmptyState,
	ErrorBanner,
	QueryState,
	Screen,
	Stack,
	useConfirm,
	useLeaveConfirmation,
	useToast,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store';
import { canApproveVoters } from '../registration/roll-state';
import { EmptyDirectory } from './EmptyDirectory';
import { SelectionList } from './SelectionList';
import { useVoterSelection } from './use-voter-selection';

export function AddVotersScreen({ route, navigation }: ScreenProps<'AddVoters'>): ReactElement {
	const { electionId } = route.params;
	const { t } = useTranslation('directory');
	const confirm = useConfirm();
	const showToast = useToast();
	const dispatch = useAppDispatch();
	const rollQuery = useGetRollSummaryQuery({ electionId });
	const selection = useVoterSelection(electionId);
	const [addVoters, addition] = useAddVotersMutation();
	const { allowLeaving } = useLeaveConfirmation(selection.chosenIds.length > 0);
	const roll = rollQuery.currentData;
	const { request } = selection;
	const refetchAll = (): unknown => dispatch(invalidateServerData());

	const confirmVoters = async (
		addVotersRequest: AddVotersRequest,
		state: ElectionState,
	): Promise<void> => {
		const count = addVotersRequest.expectedCount;
		const messageKey = state === 'draft' || state === 'published' ? state : 'open';
		const isConfirmed = await confirm({
			title: t('voters.confirmTitle', { count }),
			message: t(`voters.confirmMessages.${messageKey}`),
			confirmLabel: t('voters.title'),
		});
		if (!isConfirmed) {
			return;
		}
		const { data } = await addVoters({ electionId, addVotersRequest });
		if (data) {
			showToast(t('voters.added', { count: data.addedCount }));
			allowLeaving();
			navigation.goBack();
		} else {
			refetchAll();
		}
	};

	const isDirectoryEmpty = selection.kind === 'all' && selection.counts?.memberCount === 0;
	if (!roll || !canApproveVoters(roll.state) || isDirectoryEmpty) {
		return (
			<Screen title={t('voters.title')} subtitle={roll?.title}>
				<QueryState query={rollQuery}>
					{({ state }) =>
						canApproveVoters(state) ? (
							<EmptyDirectory />
						) : (
							<EmptyState icon="lock" title={t('voters.ended')} />
						)
					}
				</QueryState>
			</Screen>
		);
	}
	return (
		<Screen
			title={t('voters.title')}
			subtitle={roll.title}
			body="list"
			footer={
				<Stack>
					<ErrorBanner error={addition.error} />
					{selection.members.items.length > 0 && (
						<ErrorBanner error={selection.countError} onRetry={refetchAll} />
					)}
					<Button
						label={request ? t('voters.add', { count: request.expectedCount }) : t('voters.title')}
						busy={addition.isLoading}
						disabled={!request?.expectedCount}
						onPress={() => request && confirmVoters(request, roll.state)}
					/>
				</Stack>
			}
		>
			<SelectionList selection={selection} />
		</Screen>
	);
}
