// First, because `uuid` needs a global `crypto`, which Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './screens/App';
import { prepareDevice } from './src/platform/device';

prepareDevice();
registerRootComponent(App);
