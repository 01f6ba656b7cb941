// The entry point of debug builds: the real adapters, the dev server, and optionally a simulated sensor.
import 'react-native-get-random-values';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactNode } from 'react';
import { AppRegistry, NativeModules, ScrollView, StyleSheet, View } from 'react-native';
import { name } from '../../app.json';
import { createPhoneServices } from '../../src/adapters/createPhoneServices';
import { App } from '../../src/App';
import { IconButton } from '../../src/ui/IconButton';
import { GUTTER, THEMES } from '../../src/ui/theme';
import { FakeBluetooth } from '../sensor/FakeBluetooth';
import { createSensorControls } from '../sensor/sensorControls';
import { SimulatorPanel, type ControlGroup } from '../SimulatorPanel';

// The dev server runs on the computer that Metro runs on. An embedded bundle has no host name.
const metroHostName = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
const DEV_SERVER_URL = `http://${metroHostName || 'localhost'}:3000`;

const bluetooth = new FakeBluetooth();
const realServices = createPhoneServices(DEV_SERVER_URL);
const simulatedServices = { ...realServices, bluetooth };

function DevApp(): ReactNode {
  const [isSimulated, setIsSimulated] = useState(true);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const sourceControls: ControlGroup = {
    title: 'Bluetooth',
    switches: [
      { title: 'Simulated sensor', getValue: () => isSimulated, setValue: setIsSimulated },
    ],
  };
  return (
    <View style={styles.fill}>
      <App key={String(isSimulated)} services={isSimulated ? simulatedServices : realServices} />
      {isPanelOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          <SimulatorPanel
            groups={[...(isSimulated ? createSensorControls(bluetooth) : []), sourceControls]}
          />
        </ScrollView>
      )}
      <View style={styles.toggle}>
        <IconButton
          icon={FlaskConical}
          label="Simulator"
          background="surfaceRaised"
          onPress={() => setIsPanelOpen(!isPanelOpen)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toggle: { position: 'absolute', right: 0, bottom: '40%' },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '40%',
    backgroundColor: THEMES.dark.colors.surface,
  },
  panelContent: { paddingHorizontal: GUTTER, paddingBottom: 3 * GUTTER },
});

AppRegistry.registerComponent(name, () => DevApp);
