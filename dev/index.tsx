import { App } from '@/App';
import { nativeServices } from '@/services/native/nativeServices';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { browserServices } from './browser/browserServices';
import { limitPageToPhoneWidth } from './browser/phoneWidth';

const isBrowser = Platform.OS === 'web';
if (isBrowser) limitPageToPhoneWidth();

registerRootComponent(() => <App services={isBrowser ? browserServices : nativeServices} />);
