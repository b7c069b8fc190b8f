import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Row, Stack, useNow } from '../../components';
import { DraftTextField } from './DraftTextField';
import { DAY_MS, parseAsUtc, toLocalTime } from './local-time';
import { LocalTimeField } from './LocalTimeField';
import { TimeZoneRow } from './TimeZoneRow';
import type { DraftEditor } from './use-draft-editor';

const SUGGESTED_VOTING_DAYS = 7;
const MIN_TIME_FIELD_WIDTH = 140;

function suggestTime(fromLocalTime: string, dayCount: number, timeOfDay: string): string {
	const day = toLocalTime(parseAsUtc(fromLocalTime) + dayCount * DAY_MS, 'UTC');
	return day.replace(/T.*/, `T${timeOfDay}`);
}

/** The title, the voting period and its time zone. */
export function ScheduleCard({ editor }: { editor: DraftEditor }): ReactElement {
	const { t } = useTranslation('editor');
	const { id, edit, getFieldError } = editor;
	const { title, timeZone, localOpensAt, localClosesAt } = editor.document;
	const now = useNow(60_000);
	const timeFieldStyle = [
		styles.timeField,
		{ flexBasis: MIN_TIME_FIELD_WIDTH * useWindowDimensions().fontScale },
	];
	const suggestedOpensAt = suggestTime(toLocalTime(now, timeZone), 1, '09:00:00');

	return (
		<Card style={styles.card}>
			<Stack>
				<DraftTextField
					label={t('schedule.title')}
					placeholder={t('schedule.titlePlaceholder')}
					value={title}
					error={getFieldError(id, 'title')}
					onChangeText={(text) => edit((document) => (document.title = text))}
				/>
				<Stack gap="none">
					<Row wrap align="flex-start">
						<View style={timeFieldStyle}>
							<LocalTimeField
								label={t('schedule.opens')}
								value={localOpensAt}
								suggestedValue={suggestedOpensAt}
								timeZone={timeZone}
								error={getFieldError(id, 'localOpensAt')}
								onChange={(time) => edit((document) => (document.localOpensAt = time))}
							/>
						</View>
						<View style={timeFieldStyle}>
							<LocalTimeField
								label={t('schedule.closes')}
								value={localClosesAt}
								suggestedValue={suggestTime(
									localOpensAt ?? suggestedOpensAt,
									SUGGESTED_VOTING_DAYS,
									'20:00:00',
								)}
								timeZone={timeZone}
								error={getFieldError(id, 'localClosesAt')}
								onChange={(time) => edit((document) => (document.localClosesAt = time))}
							/>
						</View>
					</Row>
					<TimeZoneRow
						timeZone={timeZone}
						instant={localOpensAt ? parseAsUtc(localOpensAt) : now}
						onChange={(name) => edit((document) => (document.timeZone = name))}
					/>
				</Stack>
			</Stack>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingBottom: 0 },
	timeField: { flexGrow: 1 },
});
