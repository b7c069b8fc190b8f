import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useAppTheme } from '../../theme';
import { ListRow, type ListRowProps } from '../layout/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'error'> {
	value: boolean;
	onChange: (value: boolean) => void;
	disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
	const { colors } = useAppTheme();
	return (
		<ListRow
			{...row}
			trailing={
				<Switch
					aria-label={row.title}
					value={value}
					onValueChange={onChange}
					disabled={disabled}
					hitSlop={12}
					trackColor={{ true: colors.primary, false: colors.outline }}
					thumbColor={colors.onHeader}
				/>
			}
		/>
	);
}
