import {registerRootComponent} from 'expo';
import {App} from './App';
import billingModule from './modules/tip-store';
import {createDeviceServices} from './src/services/deviceServices';
import {createTipStore} from './src/services/tipStore';
import {createAppStore} from './src/store';

const deviceServices = createDeviceServices();
const {storage} = deviceServices;
const services = {...deviceServices, tipStore: createTipStore({billingModule, storage})};

// At module scope the store outlives an Android activity that a fold recreates.
const store = createAppStore(storage);

registerRootComponent(() => <App services={services} store={store} />);
