import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../services';

export function PdfView({ file, accessibilityLabel, onError, style }: PdfViewProps): ReactElement {
	return (
		<View accessible role="img" aria-label={accessibilityLabel} style={style}>
			<Pdf source={{ uri: file.uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />
		</View>
	);
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
