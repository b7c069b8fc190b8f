import { type ComponentProps, type ReactElement, useId } from 'react';

interface TextFieldProps extends Omit<ComponentProps<'input'>, 'id' | 'onChange'> {
	label: string;
	hint?: string;
	error?: string;
	onChange: (value: string) => void;
}

export function TextField({
	label,
	hint,
	error,
	onChange,
	...inputProps
}: TextFieldProps): ReactElement {
	const id = useId();
	return (
		<div className="field">
			<label htmlFor={id}>{label}</label>
			<input
				id={id}
				aria-invalid={error !== undefined}
				aria-describedby={`${id}-description`}
				autoComplete="off"
				spellCheck={false}
				onChange={({ target }) => onChange(target.value)}
				{...inputProps}
			/>
			<p id={`${id}-description`} className={error ? 'field-error' : 'hint'} aria-live="polite">
				{error ?? hint}
			</p>
		</div>
	);
}
