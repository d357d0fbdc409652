import { startPhoneApp } from './src/phone/start';

startPhoneApp();
