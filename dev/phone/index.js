// First, because libraries read these globals while they load.
import '../../src/platform/polyfills';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createDevPlatform } from './createDevPlatform';

const platform = createDevPlatform();

function DevRoot() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => DevRoot);
