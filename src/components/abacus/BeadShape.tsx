import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useGradientId } from '../../hooks/useGradientId';
import type { BeadShades } from '../../theme/abacusColors';

/** Every bead is drawn in this box and stretched to its size. */
export const BEAD_BOX_SIZE = 100;
export const BEAD_OUTLINE = 'M36 1H64L97.5 48V51L64 98H36L2.5 51V48Z';

const HIGHLIGHT = 'M41 2H50L44 49H19Z';
const SHADOW = 'M60 2H64L97.5 48V51L66 100H38L36 98H58L80 49.5Z';

/** One bicone, as SVG elements: a lit upper cone, a ridge and a darker lower cone. */
export function BeadShape({ shades }: { shades: BeadShades }) {
  const gradientId = useGradientId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={shades.upperTip} />
          <Stop offset="0.49" stopColor={shades.upperRidge} />
          <Stop offset="0.51" stopColor={shades.lowerRidge} />
          <Stop offset="1" stopColor={shades.lowerTip} />
        </LinearGradient>
      </Defs>
      <Path
        d={BEAD_OUTLINE}
        fill={`url(#${gradientId})`}
        stroke={shades.edge}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <Path d={HIGHLIGHT} fill="#FFFFFF" fillOpacity={0.2} />
      <Path d={SHADOW} fill="#000000" fillOpacity={0.1} />
    </>
  );
}
