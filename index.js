import { registerRootComponent } from 'expo';
import { App } from './App';
import './src/backgroundTask';

registerRootComponent(App);
