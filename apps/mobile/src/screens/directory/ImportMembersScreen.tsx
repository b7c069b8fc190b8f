import type { ImportCounts } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Button,
	IconButton,
	ListRow,
	RowGroup,
	Screen,
	Stack,
	StatTiles,
	StepNumber,
	useLeaveConfirmation,
	VerdictCard,
} from '../../components';
import { useFormat } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { EncodingCard } from './EncodingCard';
import { ImportSettings } from './ImportSettings';
import { SkippedRowList } from './SkippedRowList';
import { type MemberImport, type Upload, useMemberImport } from './use-member-import';

const STEPS = ['save', 'columns', 'repeat'] as const;
const OUTCOMES = ['added', 'updated', 'skipped'] as const;

function FileStep(memberImport: MemberImport): ReactElement {
	const { t } = useTranslation('directory');
	const { errorMessage, isBusy, undecodedFile, pickFile, chooseEncoding } = memberImport;
	return (
		<Screen
			title={t('import.title')}
			heading={t('import.heading')}
			description={t('import.description')}
			footer={
				<Button
					icon="file-csv"
					label={t(isBusy ? 'import.reading' : 'import.chooseFile')}
					busy={isBusy}
					onPress={pickFile}
				/>
			}
		>
			{errorMessage && <Banner tone="error" message={errorMessage} />}
			{undecodedFile && (
				<EncodingCard
					value={null}
					disabled={isBusy}
					onChange={(encoding) => void chooseEncoding(undecodedFile, encoding)}
				/>
			)}
			<RowGroup>
				{STEPS.map((step, index) => (
					<ListRow
						key={step}
						leading={<StepNumber value={index + 1} />}
						title={t(`import.steps.${step}.title`)}
						subtitle={t(`import.steps.${step}.message`)}
					/>
				))}
			</RowGroup>
		</Screen>
	);
}

function PreviewStep({ upload, ...memberImport }: MemberImport & { upload: Upload }): ReactElement {
	const { t } = useTranslation('directory');
	const { formatNumber } = useFormat();
	const { errorMessage, isBusy } = memberImport;
	const { counts, encodingChoices } = upload.preview;
	const importedCount = counts.addedCount + counts.updatedCount;
	const tiles = OUTCOMES.map((outcome) => ({
		value: formatNumber(counts[`${outcome}Count`]),
		label: t(`import.counts.${outcome}`),
	}));
	return (
		<Screen
			title={t('import.title')}
			subtitle={upload.fileName}
			body="list"
			hero={<StatTiles tiles={tiles} />}
			actions={
				<IconButton
					icon="file-csv"
					label={t('import.chooseAnother')}
					disabled={isBusy}
					onPress={memberImport.pickFile}
				/>
			}
			footer={
				<Stack>
					{errorMessage && <Banner tone="error" message={errorMessage} />}
					<Button
						label={t('import.confirm', { count: importedCount })}
						busy={isBusy}
						disabled={importedCount === 0 || encodingChoices.length > 0}
						onPress={() => memberImport.confirmImport(upload)}
					/>
				</Stack>
			}
		>
			<SkippedRowList
				preview={upload.preview}
				header={
					<ImportSettings
						preview={upload.preview}
						disabled={isBusy}
						onChange={(changes) => void memberImport.changeOptions(upload, changes)}
					/>
				}
			/>
		</Screen>
	);
}

function ResultStep({ upload, result }: { upload: Upload; result: ImportCounts }): ReactElement {
	const { t } = useTranslation(['directory', 'common']);
	const navigation = useRootNavigation();
	const summary = OUTCOMES.filter((outcome) => result[`${outcome}Count`] > 0)
		.map((outcome) => t(`import.result.${outcome}`, { count: result[`${outcome}Count`] }))
		.join(', ');
	return (
		<Screen
			title={t('import.title')}
			subtitle={upload.fileName}
			body="list"
			footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
		>
			<SkippedRowList
				preview={upload.preview}
				header={<VerdictCard tone="success" title={t('import.done')} message={summary} />}
			/>
		</Screen>
	);
}

export function ImportMembersScreen(): ReactElement {
	const memberImport = useMemberImport();
	const { upload } = memberImport;
	useLeaveConfirmation(Boolean(upload?.chosenRoles) && !upload?.result);
	if (upload === null) {
		return <FileStep {...memberImport} />;
	}
	return upload.result ? (
		<ResultStep upload={upload} result={upload.result} />
	) : (
		<PreviewStep {...memberImport} upload={upload} />
	);
}
