import {
	type MemberDetails,
	useCreateMemberMutation,
	useDeleteMemberMutation,
	useUpdateMemberMutation,
} from '@tallyseal/api';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Button,
	Card,
	FormScreen,
	FormTextField,
	Note,
	SelectField,
	Stack,
	useConfirm,
	useLeaveConfirmation,
	useServerErrors,
	useToast,
} from '../../components';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { LANGUAGE_OPTIONS } from '../account/language-options';
import { CustomFieldsSection } from './CustomFieldsSection';
import { buildFormValues, buildMemberInput } from './member-form';

interface MemberEditorProps {
	title: string;
	/** Null for a new member. */
	member: MemberDetails | null;
	customLabels: string[];
}

export function MemberEditor({ title, member, customLabels }: MemberEditorProps): ReactElement {
	const { t } = useTranslation(['directory', 'common']);
	const navigation = useRootNavigation();
	const confirm = useConfirm();
	const showToast = useToast();
	const form = useForm({ defaultValues: buildFormValues(member, customLabels) });
	const { control } = form;
	const showErrors = useServerErrors(form);
	const { allowLeaving } = useLeaveConfirmation(form.formState.isDirty);
	const [createMember] = useCreateMemberMutation();
	const [updateMember] = useUpdateMemberMutation();
	const [deleteMember, deletion] = useDeleteMemberMutation();

	const handleReply = ({ error }: { error?: unknown }, successMessage: string): void => {
		if (error) {
			showErrors(error);
			return;
		}
		showToast(successMessage);
		allowLeaving();
		navigation.goBack();
	};

	const saveMember = form.handleSubmit(async (values) => {
		const memberInput = buildMemberInput(values);
		if (member) {
			handleReply(await updateMember({ memberId: member.id, memberInput }), t('editor.saved'));
		} else {
			handleReply(await createMember({ memberInput }), t('editor.added'));
		}
	});

	const confirmDeletion = async ({ id, name }: MemberDetails): Promise<void> => {
		const isConfirmed = await confirm({
			title: t('editor.deleteTitle', { name }),
			message: t('editor.deleteMessage'),
			confirmLabel: t('common:actions.delete'),
			destructive: true,
		});
		if (isConfirmed) {
			handleReply(await deleteMember({ memberId: id }), t('editor.deleted'));
		}
	};

	return (
		<FormScreen
			title={title}
			control={control}
			submitButton={{ label: t('common:actions.save'), onPress: saveMember }}
		>
			<Card>
				<Stack gap="lg">
					<FormTextField
						control={control}
						name="name"
						rules={{ required: true }}
						kind="name"
						autoComplete="off"
						label={t('columns.name')}
					/>
					<FormTextField
						control={control}
						name="email"
						rules={{ required: true }}
						kind="email"
						autoComplete="off"
						label={t('columns.email')}
					/>
					<FormTextField
						control={control}
						name="membershipNo"
						autoCapitalize="characters"
						autoCorrect={false}
						label={t('editor.numberLabel')}
					/>
					<Controller
						control={control}
						name="locale"
						render={({ field }) => (
							<SelectField
								label={t('columns.locale')}
								options={[{ value: '', label: t('editor.defaultLanguage') }, ...LANGUAGE_OPTIONS]}
								value={field.value}
								onChange={field.onChange}
							/>
						)}
					/>
				</Stack>
			</Card>
			<CustomFieldsSection control={control} />
			{member && (
				<>
					<Note icon="circle-info">{t('editor.rollNote')}</Note>
					<Button
						variant="dangerText"
						icon="trash"
						label={t('editor.delete')}
						busy={deletion.isLoading}
						onPress={() => confirmDeletion(member)}
					/>
				</>
			)}
		</FormScreen>
	);
}
