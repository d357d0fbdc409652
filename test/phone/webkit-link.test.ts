import { openWebKitView } from '../../dev/convert/webkit-view';
import { testPhoneLink } from '../link/link-cases';

testPhoneLink(openWebKitView, /WebKitWebProcess/);
