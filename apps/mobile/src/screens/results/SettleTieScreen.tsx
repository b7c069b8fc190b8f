import { useSettleTieMutation } from '@tallyseal/api';
import { type ReactElement, useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Button,
	CheckboxRow,
	EmptyState,
	FormError,
	FormTextField,
	QueryState,
	RadioRow,
	RowGroup,
	Screen,
	Section,
	Text,
	useConfirm,
	useLeaveConfirmation,
	useServerErrors,
	useToast,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { OptionAvatar } from './OptionAvatar';
import { useOptionPhotos } from './use-option-photos';
import { useStoredResult } from './use-stored-result';

const MAX_STATEMENT_LENGTH = 300;

interface TieValues {
	electedOptionIds: string[];
	statement: string;
}

export function SettleTieScreen({ route, navigation }: ScreenProps<'SettleTie'>): ReactElement {
	const { electionId, officeId } = route.params;
	const { t } = useTranslation('results');
	const confirm = useConfirm();
	const showToast = useToast();
	const query = useStoredResult(electionId);
	const [settleTie, { isLoading }] = useSettleTieMutation();

	const offices = query.currentData?.status === 'sealed' ? query.currentData.offices : [];
	const office = offices.find((candidateOffice) => candidateOffice.officeId === officeId);
	const seatCount = office?.unsettledSeatCount ?? 0;
	const tiedRows = useMemo(
		() => office?.remainingRows.filter(({ status }) => status === 'tied') ?? [],
		[office],
	);
	const photoUris = useOptionPhotos(tiedRows);

	const form = useForm<TieValues>({ defaultValues: { electedOptionIds: [], statement: '' } });
	const showErrors = useServerErrors(form, { invalid_tie_selection: 'electedOptionIds' });
	const { allowLeaving } = useLeaveConfirmation(form.formState.isDirty && seatCount > 0);
	const {
		field: { value: selectedIds, onChange: selectIds },
		fieldState: { error: selectionError },
	} = useController({
		control: form.control,
		name: 'electedOptionIds',
		rules: {
			validate: (optionIds) =>
				optionIds.length === seatCount || t('errors.invalid_tie_selection', { count: seatCount }),
		},
	});

	const recordOutcome = async (values: TieValues): Promise<void> => {
		const names = tiedRows
			.filter(({ optionId }) => values.electedOptionIds.includes(optionId))
			.map(({ name }) => name)
			.join(', ');
		const isConfirmed = await confirm({
			title: t('tie.confirmTitle'),
			message: t('tie.confirmMessage', { names }),
			confirmLabel: t('tie.confirm'),
		});
		if (!isConfirmed) {
			return;
		}
		const { error } = await settleTie({
			electionId,
			tieSettlementRequest: { officeId, ...values },
		});
		if (error) {
			showErrors(error);
			return;
		}
		showToast(t('tie.recorded'));
		allowLeaving();
		navigation.goBack();
	};

	const choices = tiedRows.map((row) => {
		const { optionId, name, votes } = row;
		const otherIds = selectedIds.filter((id) => id !== optionId);
		const rowProps = {
			leading: <OptionAvatar option={row} photoUri={photoUris[optionId]} />,
			title: name,
			subtitle: t('office.votes', { count: votes }),
			checked: selectedIds.includes(optionId),
		};
		return seatCount === 1 ? (
			<RadioRow key={optionId} {...rowProps} onSelect={() => selectIds([optionId])} />
		) : (
			<CheckboxRow
				key={optionId}
				{...rowProps}
				onChange={(isChecked) => selectIds(isChecked ? [...otherIds, optionId] : otherIds)}
			/>
		);
	});

	return (
		<Screen
			title={t('tie.title')}
			subtitle={office?.title}
			footer={
				seatCount > 0 && (
					<Button
						label={t('tie.submit')}
						busy={isLoading}
						onPress={form.handleSubmit(recordOutcome)}
					/>
				)
			}
		>
			<QueryState query={query}>
				{() =>
					seatCount === 0 ? (
						<EmptyState
							icon="scale-balanced"
							tone="neutral"
							title={t('errors.tie_already_settled')}
						/>
					) : (
						<>
							<Text color="textSecondary">{t('tie.introduction')}</Text>
							<Section title={t('tie.choose', { count: seatCount })}>
								<RowGroup
									role={seatCount === 1 ? 'radiogroup' : 'group'}
									aria-label={t('tie.choose', { count: seatCount })}
								>
									{choices}
								</RowGroup>
								{selectionError && <Banner tone="error" message={selectionError.message} />}
							</Section>
							<FormTextField
								multiline
								// The statement wraps, but the server refuses a line break in it.
								submitBehavior="blurAndSubmit"
								control={form.control}
								name="statement"
								label={t('tie.statement')}
								hint={t('tie.statementHint')}
								maxLength={MAX_STATEMENT_LENGTH}
								rules={{
									validate: (text) => String(text).trim() !== '' || t('tie.statementRequired'),
								}}
							/>
							<FormError control={form.control} />
						</>
					)
				}
			</QueryState>
		</Screen>
	);
}
