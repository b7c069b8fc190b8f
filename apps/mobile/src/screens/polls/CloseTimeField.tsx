import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components';
import { useFormat, useLanguage } from '../../hooks';
import { useServices } from '../../services';

interface CloseTimeFieldProps {
	/** An ISO 8601 instant, shown and picked in the device's time zone. */
	value: string;
	error?: string;
	onChange: (value: string) => void;
}

export function CloseTimeField({ value, error, onChange }: CloseTimeFieldProps): ReactElement {
	const { t } = useTranslation(['polls', 'common']);
	const { formatDate } = useFormat();
	const language = useLanguage();
	const { DateTimePicker } = useServices();
	const [isPicking, setIsPicking] = useState(false);
	return (
		<>
			<PickerField
				label={t('form.closes')}
				icon="calendar-day"
				value={formatDate(value, 'dateTime')}
				error={error}
				onPress={() => setIsPicking(true)}
			/>
			{isPicking && (
				<DateTimePicker
					value={format(value, "yyyy-MM-dd'T'HH:mm")}
					languageTag={language}
					labels={{
						title: t('form.closes'),
						confirm: t('common:actions.done'),
						cancel: t('common:actions.cancel'),
					}}
					onConfirm={(wallClockTime) => {
						setIsPicking(false);
						onChange(parseISO(wallClockTime).toISOString());
					}}
					onCancel={() => setIsPicking(false)}
				/>
			)}
		</>
	);
}
