import Svg, {Path, Rect} from 'react-native-svg';

/** The launcher icon, which has the same colors in both themes. */
export function AppLogo({size}: {size: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill="#0B2B22" />
      <Path d="M20,33 L80,33 L50,84 L20,67 Z" fill="#1560E0" />
      <Path d="M50,33 L80,33 L80,67 L50,84 Z" fill="#0E47AB" />
      <Path d="M50,16 L80,33 L50,50 L20,33 Z" fill="#5BE39B" />
      <Path
        d="M63.5,34 L48.8,68.8 L44.3,57 L31.9,54.5 Z"
        fill="white"
        stroke="white"
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
