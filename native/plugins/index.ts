import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroid } from './android';
import { withIos } from './ios';

const withSystem: ConfigPlugin = (config) => withIos(withAndroid(config));

export default withSystem;
