import { MAX_WRITE_IN_LENGTH } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, TextField } from '../../../components';
import type { Contest } from './ballot-form';
import type { ResolvedChoice } from './choices';

interface WriteInFieldProps {
	contest: Contest;
	value: string;
	resolved: ResolvedChoice;
	onChangeText: (text: string) => void;
}

export function WriteInField({
	contest,
	value,
	resolved,
	onChangeText,
}: WriteInFieldProps): ReactElement {
	const { t } = useTranslation('voting');
	const matchedCandidate = contest.candidates.find(({ id }) => id === resolved.matchedOptionId);
	const hint = matchedCandidate
		? t('writeIn.matched', { name: matchedCandidate.name })
		: t(resolved.writeIn?.kind === 'rejected' ? 'writeIn.notes.rejected' : 'writeIn.hint');
	const isSelected = resolved.writeIn !== null && resolved.problem === null;
	return (
		<Card tinted tone={isSelected ? 'primary' : undefined}>
			<TextField
				kind="name"
				icon="pen"
				label={t('writeIn.label')}
				placeholder={t('writeIn.placeholder')}
				hint={hint}
				error={resolved.problem ? t(`problems.${resolved.problem}`) : undefined}
				maxLength={MAX_WRITE_IN_LENGTH}
				autoComplete="off"
				importantForAutofill="no"
				spellCheck={false}
				enterKeyHint="done"
				value={value}
				onChangeText={onChangeText}
			/>
		</Card>
	);
}
