import { registerRootComponent } from 'expo';
import { nativeServices } from '@/services/native/nativeServices';
import { App } from './App';

registerRootComponent(() => <App services={nativeServices} />);
