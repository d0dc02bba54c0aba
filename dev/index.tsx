import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { startDevRuntime } from './devRuntime';
import { FakeDialogHost } from './fakes/dialog';
import { DevMenu } from './menu/DevMenu';

const runtimePromise = startDevRuntime();

function DevApp(): ReactElement {
  const runtime = use(runtimePromise);
  return (
    <View style={styles.phone}>
      <App services={runtime.services} />
      <FakeDialogHost dialog={runtime.fakes.dialog} />
      {runtime.options.menu !== 'off' && <DevMenu runtime={runtime} />}
    </View>
  );
}

// In a desktop browser the app keeps the width of a large phone.
const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: 480, marginHorizontal: 'auto' },
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
