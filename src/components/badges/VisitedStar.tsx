import Star from 'lucide-react-native/icons/star';

import { palette } from '@/style/palette';

export function VisitedStar({ size }: { size: number }) {
  return (
    <Star
      size={size}
      color={palette.ball}
      fill={palette.gold}
      strokeWidth={1.5}
    />
  );
}
