import './device/intlPolyfills';
import './theme/global.css';
// Defines the background location task, which the system may run with no screen.
import './store/tracking';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);
