import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { ComponentProps, ReactElement } from 'react';
import { Icon } from './Icon';

interface ButtonStyleProps {
	label: string;
	icon?: IconDefinition;
	variant?: 'primary' | 'outline' | 'tinted';
}

interface ButtonProps extends ButtonStyleProps {
	type?: 'button' | 'submit';
	/** Shows a spinner and ignores clicks. The button keeps the focus, which `disabled` would drop. */
	isBusy?: boolean;
	onClick?: () => void;
}

export function Button({
	label,
	icon,
	variant = 'primary',
	type = 'button',
	isBusy = false,
	onClick,
}: ButtonProps): ReactElement {
	return (
		<button
			type={type}
			className={`button button-${variant}`}
			aria-disabled={isBusy}
			onClick={isBusy ? (event) => event.preventDefault() : onClick}
		>
			{isBusy ? <span className="spinner" /> : icon && <Icon icon={icon} />}
			{label}
		</button>
	);
}

export function LinkButton({
	label,
	icon,
	variant = 'primary',
	...anchorProps
}: ButtonStyleProps & Pick<ComponentProps<'a'>, 'href' | 'download'>): ReactElement {
	return (
		<a className={`button button-${variant}`} {...anchorProps}>
			{icon && <Icon icon={icon} />}
			{label}
		</a>
	);
}
