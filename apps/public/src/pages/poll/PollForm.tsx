import type { PollView } from '@tallyseal/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Form } from '../../components/Form';

interface PollFormProps {
	poll: PollView;
	isSending: boolean;
	onSend: (optionIndex: number) => unknown;
}

export function PollForm({ poll, isSending, onSend }: PollFormProps): ReactElement {
	const { t } = useTranslation(['polls', 'web']);
	const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
	const [wasSubmitted, setWasSubmitted] = useState(false);

	function submitAnswer(): void {
		setWasSubmitted(true);
		if (selectedIndex !== null) {
			onSend(selectedIndex);
		}
	}

	return (
		<Form className="stack-loose" onSubmit={submitAnswer}>
			<div className="stack" role="radiogroup" aria-label={poll.question}>
				{poll.options.map(({ label }, index) => (
					<label key={label} className="choice">
						<input
							type="radio"
							name="option"
							checked={index === selectedIndex}
							onChange={() => setSelectedIndex(index)}
						/>
						{label}
					</label>
				))}
			</div>
			{wasSubmitted && selectedIndex === null && (
				<p className="field-error" role="alert">
					{t('web:poll.chooseOption')}
				</p>
			)}
			<Button type="submit" label={t('response.send')} isBusy={isSending} />
		</Form>
	);
}
