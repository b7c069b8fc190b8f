import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../components';
import { DRAFT_LIMITS } from './draft-document';

// Pasted text can hold control characters, and `maxLength` can split a surrogate pair. The server
// refuses both.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff]/gu;

interface DraftTextFieldProps extends TextFieldProps {
	onChangeText: (text: string) => void;
}

/** A `TextField` that yields only text which the server stores. */
export function DraftTextField({ onChangeText, ...props }: DraftTextFieldProps): ReactElement {
	return (
		<TextField
			maxLength={DRAFT_LIMITS.lineLength}
			{...props}
			onChangeText={(text) => onChangeText(text.replace(UNSTORABLE_CHARACTERS, ''))}
		/>
	);
}
