import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../theme';
import { HeaderSurfaceContext } from '../basics/header-surface';
import { SealMark } from '../basics/SealMark';

export function BallotBoxIllustration(): ReactElement {
	const { colors } = useAppTheme();
	return (
		<View aria-hidden>
			<Svg width={172} height={172} viewBox="0 0 172 172">
				<Circle cx={86} cy={86} r={86} fill={colors.primaryTint} />
				<G transform="rotate(-6 86 56)">
					<Rect
						x={52}
						y={20}
						width={68}
						height={76}
						rx={8}
						fill={colors.card}
						stroke={colors.primary}
						strokeWidth={2}
					/>
					<Rect x={61} y={33} width={14} height={14} rx={4} fill={colors.success} />
					<Path
						d="M64.5 40l2.7 2.7 4.5-5"
						fill="none"
						stroke={colors.onPrimary}
						strokeWidth={2}
						strokeLinecap="round"
						strokeLinejoin="round"
					/>
					<G stroke={colors.primary} strokeLinecap="round" opacity={0.4} fill="none">
						<Rect x={62} y={56} width={12} height={12} rx={3} strokeWidth={2} />
						<Path d="M83 40h26M83 62h20" strokeWidth={4} />
					</G>
				</G>
				<Rect x={32} y={92} width={108} height={64} rx={9} fill={colors.primary} />
				<Rect
					x={24}
					y={84}
					width={124}
					height={18}
					rx={7}
					fill={colors.headerInset}
					stroke={colors.primary}
				/>
			</Svg>
			<View style={styles.seal}>
				<HeaderSurfaceContext value>
					<SealMark size={38} />
				</HeaderSurfaceContext>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({ seal: { position: 'absolute', left: 67, top: 110 } });
