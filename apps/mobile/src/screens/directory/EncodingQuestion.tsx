import type { EncodingChoice, TextEncoding } from '@tallyseal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, RadioRow, RowGroup, Section } from '../../components';

interface EncodingQuestionProps {
	choices: EncodingChoice[];
	disabled: boolean;
	onChoose: (encoding: TextEncoding) => void;
}

/** Shows one word of the file in each encoding that the server cannot rule out. */
export function EncodingQuestion({
	choices,
	disabled,
	onChoose,
}: EncodingQuestionProps): ReactElement {
	const { t } = useTranslation('directory');
	return (
		<Section title={t('import.spellingQuestion')}>
			<RowGroup role="radiogroup" aria-label={t('import.spellingQuestion')}>
				{choices.map(({ encoding, example }) => (
					<RadioRow
						key={encoding}
						title={example}
						subtitle={t(`import.encodings.${encoding}`)}
						checked={false}
						disabled={disabled}
						onSelect={() => onChoose(encoding)}
					/>
				))}
			</RowGroup>
			<Note icon="circle-info">{t('import.spellingHint')}</Note>
		</Section>
	);
}
