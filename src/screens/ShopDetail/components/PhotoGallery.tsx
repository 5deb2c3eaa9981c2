import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Shop, ShopType } from '../../../api/generated';
import { AccentGradient } from '../../../components/AccentGradient';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { usePhotoUrl } from '../../../modules/shops/usePhotoUrl';
import { GAP, layout, RADIUS, SCREEN_GUTTER } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/ThemeContext';

const PHOTO_ASPECT_RATIO = 16 / 9;

function PhotoPlaceholder({ type }: { type: ShopType }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('shop.noPhotos')}
      style={[layout.center, styles.frame, styles.placeholder]}
    >
      <AccentGradient />
      <View style={[styles.circle, { top: -70, right: -30 }]} />
      <View style={[styles.circle, { bottom: -110, left: -40 }]} />
      <Icon name={type === 'jeweler' ? 'diamond' : 'storefront'} size={56} color="iconOnAccent" />
    </View>
  );
}

export function PhotoGallery({ shop: { photos, type } }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPhotoUrl = usePhotoUrl();
  const width = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  const [visibleIndex, setVisibleIndex] = useState(0);
  if (photos.length === 0) return <PhotoPlaceholder type={type} />;

  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={(event) => setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, index) => (
          <Image
            key={photo}
            source={getPhotoUrl(photo)}
            accessible
            accessibilityLabel={t('shop.photo', { number: index + 1, total: photos.length })}
            transition={150}
            style={{ width, height: width / PHOTO_ASPECT_RATIO }}
          />
        ))}
      </ScrollView>
      <AppText variant="captionStrong" color="onScrim" style={styles.counter}>
        {visibleIndex + 1} / {photos.length}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADIUS.panel, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  placeholder: { height: 140 },
  circle: {
    position: 'absolute',
    width: 170,
    height: 170,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.iconOnAccent,
    opacity: 0.14,
  },
  counter: {
    position: 'absolute',
    right: GAP,
    bottom: GAP,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: GAP,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
}));
