import { Path } from 'react-native-svg';

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
  dashPattern?: number[];
}

/** An unfilled path with round caps and joins. */
export function Stroke({ d, color, width = 2, dashPattern }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashPattern}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
