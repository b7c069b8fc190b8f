import { api, type AuditEntryDetails, type ChainVerification } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Button,
	EmptyState,
	ErrorBanner,
	LinkButton,
	PagedList,
	Row,
	Sheet,
	Stack,
	Text,
} from '../../components';
import { useAction, useFormat, usePagedQuery } from '../../hooks';
import { useRootNavigation } from '../../navigation/use-root-navigation';
import { useAppDispatch } from '../../store';
import { ConsoleScreen } from '../account/ConsoleScreen';
import { FileButtons } from '../documents/FileButtons';
import { AuditEntryRow } from './AuditEntryRow';
import { ChainVerdict } from './ChainVerdict';
import { verifyChain } from './verify-chain';

const ENTRY_COUNT_ABOVE_FAULT = 2;

export function AuditScreen(): ReactElement {
	const { t } = useTranslation('audit');
	const dispatch = useAppDispatch();
	const navigation = useRootNavigation();
	const { formatDate } = useFormat();
	const [verification, setVerification] = useState<ChainVerification | null>(null);
	const [isExportOpen, setIsExportOpen] = useState(false);
	const [maxSeq, setMaxSeq] = useState<number | undefined>();
	const entries = usePagedQuery(api.endpoints.listAuditEntries, { maxSeq });

	const chainCheck = useAction(async () => {
		setVerification(null);
		const result = await dispatch(verifyChain());
		setVerification(result);
		setMaxSeq(result.fault ? result.fault.seq + ENTRY_COUNT_ABOVE_FAULT : undefined);
	});

	const getDay = (entry?: AuditEntryDetails): string => (entry ? formatDate(entry.at, 'date') : '');
	const hidesNewerEntries = maxSeq !== undefined && entries.items[0]?.seq === maxSeq;

	return (
		<ConsoleScreen
			title={t('title')}
			body="list"
			actions={
				<Button
					icon="shield-halved"
					label={t('verify')}
					busy={chainCheck.isRunning}
					onPress={chainCheck.run}
				/>
			}
		>
			<PagedList
				query={entries}
				appearance="continuous"
				getKey={({ seq }) => String(seq)}
				getSectionTitle={getDay}
				header={
					<>
						<ErrorBanner error={chainCheck.error} onRetry={chainCheck.run} />
						{verification && <ChainVerdict {...verification} />}
						<Row gap="lg">
							<Stack fill align="flex-start">
								{hidesNewerEntries ? (
									<LinkButton
										icon="arrow-up"
										label={t('showLatest')}
										onPress={() => setMaxSeq(undefined)}
									/>
								) : (
									<Text variant="supporting" color="textSecondary">
										{t('order')}
									</Text>
								)}
							</Stack>
							<LinkButton
								icon="download"
								label={t('export.action')}
								onPress={() => setIsExportOpen(true)}
							/>
						</Row>
					</>
				}
				renderItem={(entry, index) => (
					<AuditEntryRow
						entry={entry}
						verification={verification}
						isFirstOfDay={getDay(entries.items[index - 1]) !== getDay(entry)}
						isLastOfDay={getDay(entries.items[index + 1]) !== getDay(entry)}
						onPress={() => navigation.navigate('AuditEntry', { entry })}
					/>
				)}
				empty={<EmptyState icon="link" title={t('empty.title')} message={t('empty.message')} />}
			/>
			<Sheet
				visible={isExportOpen}
				title={t('export.title')}
				onClose={() => setIsExportOpen(false)}
				footer={
					<FileButtons
						file={{
							path: '/audit/export',
							name: `${t('export.fileName')}.csv`,
							mimeType: 'text/csv',
						}}
					/>
				}
			>
				<Text>{t('export.message')}</Text>
			</Sheet>
		</ConsoleScreen>
	);
}
