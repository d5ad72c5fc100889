// Takes the place of global.css, as NativeWind's Metro plugin does. Under Jest, NativeWind registers no components.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { readScriptOutput } from './readScriptOutput';

injectData(readScriptOutput('printStyles.cjs'));
