import {
	type AccountDetails,
	type DeletionPlan,
	useDeleteAccountMutation,
	useGetDeletionPlanQuery,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Card,
	FormScreen,
	Note,
	QueryState,
	Screen,
	Section,
	useConfirm,
	useSubmit,
	useToast,
} from '../../components';
import { useErrorMessage } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectLocalOnlyDraftCount } from '../../store/retained-drafts-slice';
import { selectAccount } from '../../store/session-slice';
import { AccountField } from './AccountField';
import { signOut } from './session-thunks';

interface DeletionFormProps extends DeletionPlan {
	account: AccountDetails;
}

function DeletionForm({ account, deletesOrganisation, obstacle }: DeletionFormProps): ReactElement {
	const { t } = useTranslation('account');
	const dispatch = useAppDispatch();
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	const showToast = useToast();
	const getErrorMessage = useErrorMessage();
	const organisation = account.organisation?.name;
	const localOnlyDraftCount = useAppSelector(selectLocalOnlyDraftCount);
	const [deleteAccount] = useDeleteAccountMutation();
	const form = useForm({ defaultValues: { password: '' } });

	const submit = useSubmit(
		form,
		async ({ password }) => {
			const isConfirmed = await confirm({
				title: t(deletesOrganisation ? 'deletion.confirmOrganisation' : 'deletion.confirmAccount'),
				message: t('deletion.irreversible'),
				confirmLabel: t('deletion.confirm'),
				destructive: true,
			});
			if (isConfirmed) {
				await deleteAccount({ deletionRequest: { password, deletesOrganisation } }).unwrap();
				navigation.popToTop();
				showToast(t('deletion.done'));
				await dispatch(signOut(account.id));
			}
		},
		{ wrong_password: 'password' },
	);

	return (
		<FormScreen
			title={t('deletion.title')}
			control={form.control}
			submitButton={{
				variant: 'danger',
				label: t('deletion.submit'),
				disabled: obstacle !== null,
				onPress: submit,
			}}
		>
			{obstacle && (
				<Banner
					tone="warning"
					title={t('deletion.blocked')}
					message={getErrorMessage({ code: obstacle })}
				/>
			)}
			<Section title={t('deletion.removedHeading')}>
				<Card>
					<Note icon="user">{t('deletion.removedAccount')}</Note>
					{deletesOrganisation && (
						<>
							<Note icon="building">{t('deletion.removedOrganisation', { organisation })}</Note>
							<Note icon="address-book">{t('deletion.removedData')}</Note>
						</>
					)}
					{localOnlyDraftCount > 0 && (
						<Banner
							tone="warning"
							message={t('deletion.removedDrafts', { count: localOnlyDraftCount })}
						/>
					)}
				</Card>
			</Section>
			{organisation !== undefined && (
				<Section title={t('deletion.keptHeading')}>
					<Card>
						{deletesOrganisation ? (
							<Note icon="award">{t('deletion.keptRecords')}</Note>
						) : (
							<Note icon="building">{t('deletion.keptOrganisation', { organisation })}</Note>
						)}
					</Card>
				</Section>
			)}
			{obstacle === null && (
				<Card>
					<AccountField
						control={form.control}
						name="password"
						kind="password"
						hint={t('deletion.passwordHint')}
					/>
				</Card>
			)}
		</FormScreen>
	);
}

export function DeleteAccountScreen(): ReactElement {
	const { t } = useTranslation('account');
	const account = useAppSelector(selectAccount);
	const query = useGetDeletionPlanQuery();
	return account && query.currentData ? (
		<DeletionForm account={account} {...query.currentData} />
	) : (
		<Screen title={t('deletion.title')}>
			<QueryState query={query}>{() => null}</QueryState>
		</Screen>
	);
}
