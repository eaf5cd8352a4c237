import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';

import { COVERS } from '@/constants/covers';
import type { CoverId } from '@/services/api/generated';

interface CoverProps {
  coverId: CoverId;
  style: StyleProp<ImageStyle>;
}

export function Cover({ coverId, style }: CoverProps): ReactNode {
  return <Image source={COVERS[coverId].source} contentFit="cover" alt="" style={style} />;
}
