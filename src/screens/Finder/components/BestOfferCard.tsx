import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { joinDetails } from '../../../components/joinDetails';
import { RowLead } from '../../../components/RowLead';
import { showToast } from '../../../components/Toast';
import { useLanguage } from '../../../i18n/useLanguage';
import { createInquiryMessage, createShareMessage } from '../../../modules/finder/offerMessages';
import { findNearestOffer, type Offer, type OfferLine } from '../../../modules/finder/offers';
import { useInstrumentLabels } from '../../../modules/instruments/instrumentLabels';
import { useDistanceLabel } from '../../../modules/location/useDistanceLabel';
import { useNumberFormat } from '../../../modules/money/numberFormat';
import { useTradeDirection } from '../../../modules/preferences/preferencesSlice';
import { OpenStatus } from '../../../modules/shops/OpenStatus';
import { ShopActions } from '../../../modules/shops/ShopActions';
import { ShopLink } from '../../../modules/shops/ShopLink';
import { useServerNow } from '../../../modules/time/clockSlice';
import { formatAge } from '../../../modules/time/timeFormat';
import { useServices } from '../../../services/ServicesContext';
import { layout, SCREEN_GUTTER } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { BankComparisonTile, ComparisonTile } from './ComparisonTile';
import { OfferTotal } from './OfferTotal';

interface BestOfferCardProps extends PropsWithChildren {
  offer: Offer;
  /** The whole ranking, which starts with `offer`. */
  offers: Offer[];
}

function UnitPrice({ line }: { line: OfferLine }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useNumberFormat();
  const { unit } = useInstrumentLabels(line.instrument);
  return (
    <View style={layout.alignEnd}>
      <AppText variant="price">{formatPrice(line.price, line.instrument.kind)}</AppText>
      <Caption>{t('finder.perUnit', { unit })}</Caption>
    </View>
  );
}

/** `children` appear above the total: a basket's lines, or what a budget buys. */
export function BestOfferCard({ offer, offers, children }: BestOfferCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useServerNow();
  const language = useLanguage();
  const tradeDirection = useTradeDirection();
  const { sharing } = useServices();
  const { shop, lines, total } = offer;
  const distanceLabel = useDistanceLabel(shop);
  const freshOffers = offers.filter(({ isFresh }) => isFresh);
  const worstOffer = freshOffers.at(-1) ?? offer;
  const isNearest = offer === findNearestOffer(freshOffers);
  const onlyLine = lines.length === 1 ? lines[0] : undefined;

  function shareOffer(): void {
    sharing
      .shareText(createShareMessage(offer, tradeDirection, language, t))
      .catch(() => showToast({ kind: 'error', message: t('common.unexpectedError') }));
  }

  return (
    <Card role="region" aria-label={t('shop.bestPrice')}>
      <View style={[layout.tightRow, styles.ribbon]}>
        <Icon name="star" size={14} color="onPositive" />
        <AppText variant="captionStrong" color="onPositive" style={layout.fill}>
          {t('finder.bestOf', { count: freshOffers.length })}
        </AppText>
        <AppText variant="caption" color="onPositive">
          {formatAge(offer.updatedAt, now, t)}
        </AppText>
      </View>
      <View style={layout.splitRow}>
        <RowLead>
          <ShopLink shop={shop}>
            <Caption>
              {joinDetails(
                isNearest && t('shop.nearest'),
                distanceLabel ?? t(`shop.side.${shop.side}`),
              )}{' '}
              · <OpenStatus hours={shop.hours} isDetailed />
            </Caption>
          </ShopLink>
        </RowLead>
        {onlyLine && <UnitPrice line={onlyLine} />}
      </View>
      {children}
      <View style={layout.row}>
        <OfferTotal total={total} lines={lines} />
        <IconButton icon="share-outline" label={t('finder.share')} onPress={shareOffer} />
      </View>
      <View style={styles.tiles}>
        <ComparisonTile
          total={total}
          otherTotal={worstOffer.total}
          caption={t('finder.thanWorstShop')}
        />
        {onlyLine && <BankComparisonTile line={onlyLine} />}
      </View>
      <ShopActions shop={shop} whatsAppMessage={createInquiryMessage(offer, tradeDirection)} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ribbon: {
    marginTop: -SCREEN_GUTTER,
    marginHorizontal: -SCREEN_GUTTER,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.positive,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
