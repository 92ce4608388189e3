import '../src/common/services/polyfills.js';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each root imports modules that throw on the other's platform, so only one of them is evaluated.
const { Root } = Platform.OS === 'web' ? require('./preview/PreviewRoot.js') : require('./PhoneRoot.js');

registerRootComponent(Root);
