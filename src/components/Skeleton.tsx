import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { layout, RADIUS } from '../theme/layout';
import { useColors } from '../theme/ThemeContext';
import { RowGroup } from './Card';

type SkeletonProps = Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>;

export function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = RADIUS.badge,
}: SkeletonProps): ReactElement {
  return (
    <View style={{ width, height, borderRadius, backgroundColor: useColors().surfaceMuted }} />
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={layout.listRow}>
            <Skeleton width={34} height={34} borderRadius={RADIUS.pill} />
            <View style={[layout.fill, layout.stack]}>
              <Skeleton width="45%" />
              <Skeleton width="70%" height={9} />
            </View>
            <Skeleton width={84} height={22} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
