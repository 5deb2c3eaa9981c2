import { lazy, type ReactElement, Suspense } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

// The imports are dynamic because each platform's services fail to load on the other, and
// because the browser must load Skia before the chart module is evaluated.
const DevApp = lazy(async () => {
  const services =
    Platform.OS === 'web'
      ? await (await import('./browser/createBrowserServices')).createBrowserServices()
      : (await import('./phone/createPhoneServices')).createPhoneServices();
  const { App } = await import('../src/App');
  return { default: () => <App services={services} /> };
});

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <DevApp />
      <Text aria-hidden allowFontScaling={false} style={styles.label}>
        Demo data
      </Text>
    </Suspense>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: 1,
    width: '100%',
    textAlign: 'center',
    fontSize: 8,
    color: '#80858C',
    pointerEvents: 'none',
  },
});
