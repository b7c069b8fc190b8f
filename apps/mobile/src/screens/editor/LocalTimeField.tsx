import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components';
import { useFormat, useLanguage } from '../../hooks';
import { useServices } from '../../services';
import { parseAsUtc, resolveLocalTime } from './local-time';

interface LocalTimeFieldProps {
	label: string;
	/** A wall-clock time in `timeZone`, formatted `YYYY-MM-DDTHH:mm:ss`. */
	value: string | null;
	/** Where the picker starts while `value` is null. */
	suggestedValue: string;
	timeZone: string;
	hint?: string;
	error?: string;
	onChange: (value: string) => void;
}

export function LocalTimeField({
	value,
	suggestedValue,
	timeZone,
	error,
	onChange,
	...field
}: LocalTimeFieldProps): ReactElement {
	const { t } = useTranslation(['editor', 'common']);
	const { DateTimePicker } = useServices();
	const { formatDate } = useFormat();
	const language = useLanguage();
	const [isPicking, setIsPicking] = useState(false);
	const isSkipped = value !== null && resolveLocalTime(value, timeZone) === null;
	return (
		<>
			<PickerField
				{...field}
				icon="calendar-day"
				placeholder={t('common:form.choose')}
				value={value ? formatDate(parseAsUtc(value), 'shortDateTime', 'UTC') : undefined}
				error={isSkipped ? t('errors.time_does_not_exist') : error}
				onPress={() => setIsPicking(true)}
			/>
			{isPicking && (
				<DateTimePicker
					value={(value ?? suggestedValue).slice(0, 'YYYY-MM-DDTHH:mm'.length)}
					languageTag={language}
					labels={{
						title: field.label,
						confirm: t('schedule.setTime'),
						cancel: t('common:actions.cancel'),
					}}
					onCancel={() => setIsPicking(false)}
					onConfirm={(time) => {
						setIsPicking(false);
						onChange(`${time}:00`);
					}}
				/>
			)}
		</>
	);
}
