import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before the user leaves a screen that has unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <Sheet title={t('common.discardTitle')} onClose={() => setBlockedAction(null)}>
      <Button label={t('common.keepEditing')} onPress={() => setBlockedAction(null)} />
      <Button
        variant="destructive"
        label={t('common.discard')}
        onPress={() => navigation.dispatch(blockedAction)}
      />
    </Sheet>
  );
}
