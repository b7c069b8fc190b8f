import {
	type ApprovedWriteIn,
	MOTION_OPTION_IDS,
	type Office,
	OTHER_OPTION_ID,
} from '@tallyseal/protocol';
import type { Localizer } from './localizer';

export type NamedWriteIn = Pick<ApprovedWriteIn, 'optionId' | 'name'>;

export interface OptionIdentity {
	kind: 'person' | 'otherWriteIn' | 'answer';
	name: string;
	photoHash: string | null;
}

export function identifyOption(
	office: Office,
	optionId: string,
	writeIns: NamedWriteIn[],
	{ t }: Localizer,
): OptionIdentity {
	const answer = MOTION_OPTION_IDS.find((answerId) => answerId === optionId);
	if (answer) {
		return { kind: 'answer', name: t(`results:motion.answers.${answer}`), photoHash: null };
	}
	if (optionId === OTHER_OPTION_ID) {
		return { kind: 'otherWriteIn', name: t('results:office.otherWriteIn'), photoHash: null };
	}
	const candidate = office.candidates.find(({ id }) => id === optionId);
	const writeIn = writeIns.find((approved) => approved.optionId === optionId);
	return {
		kind: 'person',
		name: candidate?.name ?? writeIn?.name ?? t('results:office.unknownOption'),
		photoHash: candidate?.photoHash ?? null,
	};
}
