import { startPhoneApp } from '../../src/phone/start';
import { standInRateSource } from '../stand-ins/rates';
import { createStandInStore } from '../stand-ins/store';

startPhoneApp({ store: createStandInStore(), rateSource: standInRateSource });
