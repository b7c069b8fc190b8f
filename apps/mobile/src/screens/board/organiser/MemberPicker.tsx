import { api } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Avatar,
	Button,
	Card,
	CheckboxRow,
	ErrorBanner,
	FormTextField,
	Note,
	RowGroup,
	Section,
	Skeleton,
} from '../../../components';
import { usePagedQuery } from '../../../hooks';
import { AVATAR_SIZE } from '../MemberRow';
import { MAX_BOARD_SIZE } from './board-settings';

interface MemberPickerProps {
	emails: string[];
	getError: (email: string) => string | undefined;
	onChange: (emails: string[]) => void;
}

/** Picks members from the team, or by an address that will be invited. */
export function MemberPicker({ emails, getError, onChange }: MemberPickerProps): ReactElement {
	const { t } = useTranslation(['board', 'errors']);
	const team = usePagedQuery(api.endpoints.listTeamMembers, {});
	const form = useForm({ defaultValues: { email: '' } });
	const eligible = team.items.filter(({ role }) => role !== 'observer');
	const choices = [
		...eligible.map(({ email, name }) => ({ email, title: name, subtitle: email })),
		...emails
			.filter((email) => !eligible.some((member) => member.email === email))
			.map((email) => ({ email, title: email, subtitle: t('settings.byInvitation') })),
	];
	const isFull = emails.length >= MAX_BOARD_SIZE;

	const addAddress = form.handleSubmit((values) => {
		const email = values.email.trim().toLowerCase();
		if (emails.includes(email)) {
			return form.setError('email', { message: t('errors:board_member_repeated') });
		}
		onChange([...emails, email]);
		form.reset();
	});

	return (
		<Section title={t('settings.members', { size: emails.length })}>
			{team.isLoading ? (
				<Skeleton shape="rows" />
			) : (
				<RowGroup>
					{choices.map(({ email, title, subtitle }) => {
						const isChosen = emails.includes(email);
						return (
							<CheckboxRow
								key={email}
								leading={<Avatar name={title} size={AVATAR_SIZE} />}
								title={title}
								subtitle={subtitle}
								error={getError(email)}
								checked={isChosen}
								disabled={isFull && !isChosen}
								onChange={() =>
									onChange(
										isChosen ? emails.filter((other) => other !== email) : [...emails, email],
									)
								}
							/>
						);
					})}
				</RowGroup>
			)}
			<ErrorBanner error={team.error} onRetry={team.refetch} />
			{team.hasNextPage && (
				<Button
					compact
					variant="text"
					label={t('settings.showMore')}
					busy={team.isFetchingNextPage}
					onPress={team.fetchNextPage}
				/>
			)}
			{isFull ? (
				<Note icon="circle-info">{t('settings.full', { limit: MAX_BOARD_SIZE })}</Note>
			) : (
				<Card>
					<FormTextField
						control={form.control}
						name="email"
						rules={{
							required: true,
							pattern: { value: /^\s*[^\s@]+@[^\s@]+\s*$/, message: t('errors:invalid_email') },
						}}
						kind="email"
						autoComplete="off"
						label={t('settings.addressLabel')}
						hint={t('settings.addressHint')}
						onSubmitEditing={() => addAddress()}
					/>
					<Button
						compact
						variant="tonal"
						icon="user-plus"
						label={t('settings.addAddress')}
						onPress={() => addAddress()}
					/>
				</Card>
			)}
		</Section>
	);
}
