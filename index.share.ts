import { startShareExtension } from './src/phone/start-extension';

startShareExtension();
