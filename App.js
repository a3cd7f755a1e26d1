import './src/routes/loadNavigator';
import { registerRootComponent } from 'expo';
import { Root } from './src/routes/Root';

registerRootComponent(Root);

export default Root;
