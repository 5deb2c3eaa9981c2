import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';
import type { PushMessage } from '../services/types';

/** Opens the instrument of a notification. It wraps the tabs, so navigation is ready for it. */
export function PushRouter({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    function openInstrument({ instrumentCode }: PushMessage): void {
      navigation.navigate('InstrumentDetail', { instrumentCode });
    }

    return push.addListeners({
      onOpen: openInstrument,
      onReceive: (message) =>
        showToast({
          kind: 'info',
          message: message.title,
          description: message.body,
          action: { label: t('notifications.open'), onPress: () => openInstrument(message) },
        }),
    });
  }, [navigation, push, t]);

  return children;
}
