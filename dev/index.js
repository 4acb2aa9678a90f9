// The development entry point for a phone.
import {DevSettings} from 'react-native';
import {createDeviceServices} from '../src/services/deviceServices';
import {TIP_STORE_BEHAVIORS, createFakeTipStore} from './fakeTipStore';
import {registerApp} from './registerApp';

const tipStore = createFakeTipStore();
for (const behavior of TIP_STORE_BEHAVIORS) {
  DevSettings.addMenuItem(`Tip store: ${behavior}`, () => tipStore.setBehavior(behavior));
}

registerApp({...createDeviceServices(), tipStore});
