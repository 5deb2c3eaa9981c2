import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type Message,
  type MessageComponentProps,
  showMessage,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, RADIUS, SCREEN_GUTTER } from '../theme/layout';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import type { LabeledAction } from './Banner';
import { playSuccessHaptic } from './haptics';
import { IconTile } from './IconTile';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

const APPEARANCE_BY_KIND = {
  success: { icon: 'checkmark-circle', tone: 'positive' },
  error: { icon: 'alert-circle', tone: 'negative' },
  info: { icon: 'notifications', tone: 'accent' },
} as const;

interface ToastContent {
  kind: keyof typeof APPEARANCE_BY_KIND;
  message: string;
  description?: string;
  action?: LabeledAction;
}

export function showToast(content: ToastContent): void {
  if (content.kind === 'success') playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(content.message);
  showMessage({
    ...content,
    duration: content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

function ToastMessage(props: MessageComponentProps): ReactElement {
  // FlashMessage passes the argument of `showMessage` through unchanged.
  const { kind, message, description, action } = props.message as Message & ToastContent;
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function handleAction(): void {
    hideMessage();
    action?.onPress();
  }

  return (
    <Pressable
      accessible={false}
      role="status"
      onPress={() => hideMessage()}
      style={[layout.listRow, styles.toast, { marginTop: insets.top + 6 }]}
    >
      <IconTile {...APPEARANCE_BY_KIND[kind]} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{message}</AppText>
        {description && <AppText variant="label">{description}</AppText>}
      </View>
      {action && <TextButton label={action.label} onPress={handleAction} />}
    </Pressable>
  );
}

export function ToastHost(): ReactElement {
  return (
    <FlashMessage position="top" animated={!useReducedMotion()} MessageComponent={ToastMessage} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    marginHorizontal: SCREEN_GUTTER,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 24px ${colors.shadowStrong}`,
  },
}));
