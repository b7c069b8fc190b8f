import { OTHER_OPTION_ID } from '../configuration/options';
import { TaggedHash } from '../crypto/hash';
import type { OfficeWriteIns } from '../types/ballot';
import type { Office } from '../types/configuration';

export const MAX_WRITE_IN_LENGTH = 80;
export const MAX_PENDING_WRITE_IN_COUNT = 10;

// Spelled out because \s differs between JavaScript and Python.
const WHITE_SPACE_PATTERN =
	/[\t-\r \u0085\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]+/;

export function normalizeWriteInName(name: string): string {
	return name.normalize('NFKC').toLowerCase().split(WHITE_SPACE_PATTERN).filter(Boolean).join(' ');
}

export function computeWriteInId(officeId: string, normalizedName: string): string {
	return new TaggedHash('write-in').addString(officeId).addString(normalizedName).toHex();
}

function isControlOrSurrogate(character: string): boolean {
	const codePoint = character.codePointAt(0) ?? 0;
	return (
		codePoint < 0x20 ||
		(codePoint >= 0x7f && codePoint <= 0x9f) ||
		(codePoint >= 0xd800 && codePoint <= 0xdfff)
	);
}

export type WriteInMatch =
	| { kind: 'blank' }
	| { kind: 'invalid'; problem: 'too_long' | 'control_character' }
	/** A listed candidate or an approved write-in, with its name as the ballot shows it. */
	| { kind: 'candidate'; optionId: string; name: string }
	/** Already proposed. The vote counts for the name if it is approved. */
	| { kind: 'pending'; optionId: string }
	/** The vote goes to "Other write-in". */
	| { kind: 'rejected'; optionId: typeof OTHER_OPTION_ID }
	/** The only kind whose `name` is sent to the server. */
	| { kind: 'new'; optionId: string; name: string };

/** Decides on the device which option `typedName` selects in `office`. */
export function matchWriteIn(
	office: Office,
	writeIns: OfficeWriteIns | undefined,
	typedName: string,
): WriteInMatch {
	const name = typedName.trim();
	const normalizedName = normalizeWriteInName(name);
	if (normalizedName === '') return { kind: 'blank' };
	const characters = [...name];
	if (characters.length > MAX_WRITE_IN_LENGTH) return { kind: 'invalid', problem: 'too_long' };
	if (characters.some(isControlOrSurrogate)) {
		return { kind: 'invalid', problem: 'control_character' };
	}

	const optionId = computeWriteInId(office.id, normalizedName);
	const listed = office.candidates.find(({ writeInId }) => writeInId === optionId);
	if (listed) return { kind: 'candidate', optionId: listed.id, name: listed.name };
	const approved = writeIns?.approved.find((writeIn) => writeIn.optionId === optionId);
	if (approved) return { kind: 'candidate', optionId, name: approved.name };
	if (writeIns?.pendingOptionIds.includes(optionId)) return { kind: 'pending', optionId };
	if (writeIns?.rejectedOptionIds.includes(optionId)) {
		return { kind: 'rejected', optionId: OTHER_OPTION_ID };
	}
	return { kind: 'new', optionId, name };
}
