import type { ReactElement, ReactNode } from 'react';

interface FormProps {
	className: string;
	onSubmit: () => void;
	children: ReactNode;
}

/** A form that is handled in the page, so its values never reach a URL. */
export function Form({ onSubmit, ...props }: FormProps): ReactElement {
	return (
		<form
			{...props}
			noValidate
			onSubmit={(event) => {
				event.preventDefault();
				onSubmit();
			}}
		/>
	);
}
