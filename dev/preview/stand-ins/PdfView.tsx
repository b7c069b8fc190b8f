import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '../../../apps/mobile/src/services';

export function PdfView({ file, accessibilityLabel, style }: PdfViewProps): ReactElement {
	return (
		<View style={style}>
			<iframe
				className="pdf-view"
				title={accessibilityLabel}
				src={`${file.uri}#toolbar=0&view=FitH`}
			/>
		</View>
	);
}
