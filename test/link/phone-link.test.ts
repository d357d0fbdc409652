import { openChromiumView } from '../../dev/convert/chromium-view';
import { testPhoneLink } from './link-cases';

testPhoneLink(openChromiumView, /--type=renderer/);
