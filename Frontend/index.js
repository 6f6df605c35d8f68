import { registerRootComponent } from 'expo';
import App from './App';
import { launch } from './Src/Services/launch';

launch();
registerRootComponent(App);
