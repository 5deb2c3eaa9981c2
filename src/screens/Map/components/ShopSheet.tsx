import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InstrumentKind } from '../../../api/generated';
import { AppText, Caption } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { joinDetails } from '../../../components/joinDetails';
import { RowLead } from '../../../components/RowLead';
import { useSheetStyles } from '../../../components/Sheet';
import { useBackHandler } from '../../../components/useBackHandler';
import { useBottomInset } from '../../../components/useBottomInset';
import { useDistanceLabel } from '../../../modules/location/useDistanceLabel';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import type { RankedQuote } from '../../../modules/quotes/locateQuotes';
import { formatDayHours, getIstanbulDay } from '../../../modules/shops/hoursFormat';
import { OpenStatus } from '../../../modules/shops/OpenStatus';
import { ShopActions } from '../../../modules/shops/ShopActions';
import { ShopLink } from '../../../modules/shops/ShopLink';
import { useServerNow } from '../../../modules/time/clockSlice';
import { formatAge } from '../../../modules/time/timeFormat';
import { GAP, layout, MIN_TOUCH_SIZE, SCREEN_GUTTER, useIsCompact } from '../../../theme/layout';

interface ShopSheetProps {
  quote: RankedQuote;
  kind: InstrumentKind;
  isBest: boolean;
  onClose: () => void;
}

/** Not modal: the map above it stays interactive. */
export function ShopSheet({ quote, kind, isBest, onClose }: ShopSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetStyles = useSheetStyles();
  const { formatPrice } = useNumberFormat();
  const paddingBottom = useBottomInset();
  const isCompact = useIsCompact();
  const now = useServerNow();
  const { shop, isFresh } = quote;
  const distanceLabel = useDistanceLabel(shop);
  const todayHours = shop.hours.find(({ day, closed }) => day === getIstanbulDay(now) && !closed);
  const details = joinDetails(todayHours && formatDayHours(todayHours, t), distanceLabel);

  useBackHandler(onClose, useIsFocused());

  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      onClose={onClose}
      backgroundStyle={sheetStyles.background}
      handleIndicatorStyle={sheetStyles.handle}
    >
      <BottomSheetView style={{ gap: GAP, paddingHorizontal: SCREEN_GUTTER, paddingBottom }}>
        <View style={layout.splitRow}>
          <RowLead>
            {!isCompact && <IconTile icon="storefront" size={MIN_TOUCH_SIZE} />}
            <ShopLink shop={shop}>
              <Caption>
                <OpenStatus hours={shop.hours} />
                {details && ` · ${details}`}
              </Caption>
            </ShopLink>
          </RowLead>
          <View style={layout.alignEnd}>
            <AppText variant="heading" color={isFresh ? 'text' : 'textSecondary'}>
              {formatPrice(quote.price, kind)}
            </AppText>
            {isBest ? (
              <AppText variant="captionStrong" color="positive">
                <Icon name="star" size={11} color="positive" /> {t('map.bestInArea')}
              </AppText>
            ) : (
              <Caption>
                {joinDetails(!isFresh && t('shop.outdated'), formatAge(quote.updatedAt, now, t))}
              </Caption>
            )}
          </View>
        </View>
        <ShopActions shop={shop} />
      </BottomSheetView>
    </BottomSheet>
  );
}
