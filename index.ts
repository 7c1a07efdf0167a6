import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { registerServiceWorker } from './services/serviceWorker';

registerRootComponent(App);
registerServiceWorker();
