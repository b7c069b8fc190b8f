import type { AmendmentKind } from '@tallyseal/api';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components';

interface AmendmentLoaderProps extends Pick<ComponentProps<typeof QueryState>, 'query'> {
	kind: AmendmentKind;
}

/** Shows the loading or error state of `query`, in place of the form that needs its data. */
export function AmendmentLoader({ kind, query }: AmendmentLoaderProps): ReactElement {
	const { t } = useTranslation('console');
	return (
		<Screen title={t(`amendments.${kind}.title`)}>
			<QueryState query={query}>{() => null}</QueryState>
		</Screen>
	);
}
