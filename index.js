import {AppRegistry} from 'react-native';

import {App} from '@/App';
import {createNativeServices} from '@/native/createNativeServices';
import {deleteTemporaryFiles} from '@/native/deleteTemporaryFiles';

import {name as appName} from './app.json';

const services = createNativeServices();
deleteTemporaryFiles().catch(console.warn);

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
