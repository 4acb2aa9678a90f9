import {registerRootComponent} from 'expo';
import {App} from '../App';
import {createAppStore} from '../src/store';

export function registerApp(services) {
  const store = createAppStore(services.storage);
  registerRootComponent(() => <App services={services} store={store} />);
}
