import Svg, { Path } from 'react-native-svg';

import { brandColors } from '../../theme';

interface LogoProps {
  size?: number;
}

/** The mark of assets/logo.svg. */
export function Logo({ size = 64 }: LogoProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M18 4h28a14 14 0 0 1 14 14v24a14 14 0 0 1-14 14H20L6 62l-2-2V18A14 14 0 0 1 18 4z"
        fill={brandColors.orange}
      />
      <Path
        d="M14 32h9l5-13 8 23 5-10h9"
        fill="none"
        stroke={brandColors.ink}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
