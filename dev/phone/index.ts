import { startPhoneApp } from '../../src/phone/start';
import { createStandInStore } from '../stand-ins/store';

startPhoneApp({ store: createStandInStore() });
