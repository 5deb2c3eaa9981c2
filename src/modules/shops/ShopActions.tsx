import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '../../api/generated';
import { Button } from '../../components/Button';
import { createCallUrls, createDirectionsUrls, createWhatsAppUrls } from './handOffUrls';
import { useHandOff } from './useHandOff';

interface ShopActionsProps {
  shop: Shop;
  whatsAppMessage?: string;
}

export function ShopActions({ shop, whatsAppMessage }: ShopActionsProps): ReactElement {
  const { t } = useTranslation();
  const handOff = useHandOff();
  const { address, phone, whatsapp } = shop;
  return (
    <View style={styles.actions}>
      <Button
        size="medium"
        icon="navigate"
        label={t('shop.directions')}
        onPress={() => handOff(createDirectionsUrls(shop), t('shop.directionsError'), address)}
        style={styles.action}
      />
      <Button
        size="medium"
        variant="secondary"
        icon="call"
        label={t('shop.call')}
        onPress={() => handOff(createCallUrls(phone), t('shop.callError'), phone)}
        style={styles.action}
      />
      {whatsapp && (
        <Button
          size="medium"
          variant="secondary"
          icon="logo-whatsapp"
          label={t('shop.whatsApp')}
          onPress={() =>
            handOff(
              createWhatsAppUrls(whatsapp, whatsAppMessage),
              t('shop.whatsAppError'),
              whatsapp,
            )
          }
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
