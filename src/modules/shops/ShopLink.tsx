import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Shop } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

/** The shop's name above `children`, as a link to its detail screen. */
export function ShopLink({ shop, children }: PropsWithChildren<{ shop: Shop }>): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
      style={styles.link}
    >
      <AppText variant="heading">
        {shop.name}&nbsp;
        <Icon name="chevron-forward" size={14} color="textSecondary" />
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
