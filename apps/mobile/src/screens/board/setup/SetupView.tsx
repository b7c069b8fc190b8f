import type { PassphraseKey } from '@tallyseal/protocol';
import { type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { MemberProps } from '../member-context';
import { FingerprintView } from './FingerprintView';
import { NewPassphraseView } from './NewPassphraseView';
import { getAutomaticStep } from './setup-steps';
import { StepView } from './StepView';
import { UnlockView } from './UnlockView';
import { WaitingView } from './WaitingView';

/** The three steps. They advance by themselves until the member leaves the screen or the app. */
export function SetupView({ context }: MemberProps): ReactElement {
	const { storedKey } = context;
	const [passphraseKey, setPassphraseKey] = useState<PassphraseKey | null>(null);
	useEffect(() => {
		const subscription = AppState.addEventListener('change', (state) => {
			if (state === 'background') {
				setPassphraseKey(null);
			}
		});
		return () => subscription.remove();
	}, []);

	if (storedKey === undefined) {
		return <NewPassphraseView context={context} onCreate={setPassphraseKey} />;
	}
	const unlockView = <UnlockView context={context} onUnlock={setPassphraseKey} />;
	if (storedKey.kind === 'share') {
		const { fingerprint } = storedKey.state;
		return passphraseKey ? (
			<FingerprintView context={context} passphraseKey={passphraseKey} fingerprint={fingerprint} />
		) : (
			unlockView
		);
	}
	const step = getAutomaticStep(context);
	if (step === null) {
		return <WaitingView context={context} isUnlocked={passphraseKey !== null} />;
	}
	return passphraseKey ? (
		<StepView key={step} context={context} step={step} passphraseKey={passphraseKey} />
	) : (
		unlockView
	);
}
