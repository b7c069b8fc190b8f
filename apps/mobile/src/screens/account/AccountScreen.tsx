import { useUpdateAccountMutation } from '@tallyseal/api';
import { LANGUAGE_NAMES } from '@tallyseal/i18n';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
	Avatar,
	Badge,
	Card,
	ErrorBanner,
	ListRow,
	Row,
	RowGroup,
	Screen,
	Section,
	Stack,
	Text,
	useConfirm,
} from '../../components';
import { useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectUnsyncedDraftCount } from '../../store/drafts-slice';
import { selectLocalOnlyDraftCount } from '../../store/retained-drafts-slice';
import { selectAccount } from '../../store/session-slice';
import { LanguageSheet } from './LanguageSheet';
import { RetainedDrafts } from './RetainedDrafts';
import { signOut } from './session-thunks';
import { VoterActions } from './VoterActions';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement | null {
	const { t } = useTranslation('account');
	const dispatch = useAppDispatch();
	const confirm = useConfirm();
	const language = useLanguage();
	const account = useAppSelector(selectAccount);
	const unsyncedDraftCount = useAppSelector(selectUnsyncedDraftCount);
	const localOnlyDraftCount = useAppSelector(selectLocalOnlyDraftCount);
	const [updateAccount, languageUpdate] = useUpdateAccountMutation();
	const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
	if (account === null) {
		return null;
	}

	const getSignOutMessage = (): string => {
		if (localOnlyDraftCount === 0) {
			return t('account.signOutMessage');
		}
		const warning = t('account.signOutLosesDrafts', { count: localOnlyDraftCount });
		const canSyncAll = unsyncedDraftCount === localOnlyDraftCount;
		return canSyncAll ? `${warning} ${t('account.signOutReconnect')}` : warning;
	};

	const confirmSignOut = async (): Promise<void> => {
		const isConfirmed = await confirm({
			title: t('account.signOutTitle'),
			message: getSignOutMessage(),
			destructive: localOnlyDraftCount > 0,
			confirmLabel: t('account.signOut'),
		});
		if (isConfirmed) {
			navigation.popToTop();
			await dispatch(signOut(account.id));
		}
	};

	return (
		<Screen title={t('account.title')}>
			<Card>
				<Stack align="center" gap="sm">
					<Avatar name={account.name} size={56} />
					<Stack gap="none" style={styles.identity}>
						<Text variant="cardTitle" align="center">
							{account.name}
						</Text>
						<Text variant="supporting" color="textSecondary" align="center">
							{account.email}
						</Text>
					</Stack>
					{account.role && (
						<Row>
							<Badge tone="primary" label={t(`roles.${account.role}.name`)} />
						</Row>
					)}
				</Stack>
			</Card>
			<RetainedDrafts />
			<ErrorBanner error={languageUpdate.error} />
			<RowGroup>
				<ListRow
					icon="pen"
					title={t('account.changeName')}
					onPress={() => navigation.navigate('ChangeName')}
				/>
				<ListRow
					icon="lock"
					title={t('password.changeTitle')}
					onPress={() => navigation.navigate('ChangePassword')}
				/>
				<ListRow
					icon="globe"
					title={t('fields.language')}
					value={LANGUAGE_NAMES[language]}
					onPress={() => setIsLanguageSheetOpen(true)}
				/>
			</RowGroup>
			{account.role === 'organiser' && account.organisation && (
				<Section title={t('account.organisation')}>
					<RowGroup>
						<ListRow
							icon="building"
							title={t('account.editOrganisation')}
							subtitle={account.organisation.name}
							onPress={() => navigation.navigate('OrganisationForm')}
						/>
						<ListRow
							icon="users"
							title={t('team.title')}
							subtitle={t('account.teamHint')}
							onPress={() => navigation.navigate('Team')}
						/>
					</RowGroup>
				</Section>
			)}
			<Section title={t('account.voting')}>
				<VoterActions />
			</Section>
			<RowGroup>
				<ListRow
					icon="arrow-right-from-bracket"
					iconTone="neutral"
					title={t('account.signOut')}
					showsChevron={false}
					onPress={confirmSignOut}
				/>
				<ListRow
					icon="trash"
					iconTone="error"
					titleColor="error"
					title={t('deletion.title')}
					onPress={() => navigation.navigate('DeleteAccount')}
				/>
			</RowGroup>
			<LanguageSheet
				visible={isLanguageSheetOpen}
				onClose={() => setIsLanguageSheetOpen(false)}
				onSelect={(locale) =>
					void updateAccount({ profileRequest: { name: account.name, locale } })
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	// Bounds the width, so that a long address wraps.
	identity: { alignSelf: 'stretch' },
});
