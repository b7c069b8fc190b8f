import type { TextEncoding } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SelectField } from '../../components';

const ENCODINGS = [
	'utf-8',
	'windows-1252',
	'windows-1250',
	'iso-8859-2',
	'macintosh',
	'ibm850',
	'utf-16le',
	'utf-16be',
] as const satisfies TextEncoding[];

interface EncodingCardProps {
	value: TextEncoding | null;
	hint?: string;
	disabled: boolean;
	onChange: (encoding: TextEncoding) => void;
}

export function EncodingCard(props: EncodingCardProps): ReactElement {
	const { t } = useTranslation('directory');
	const options = ENCODINGS.map((value) => ({ value, label: t(`import.encodings.${value}`) }));
	return (
		<Card>
			<SelectField label={t('import.encoding')} options={options} {...props} />
		</Card>
	);
}
