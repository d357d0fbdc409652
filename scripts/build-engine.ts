import { buildEngine } from './engine-bundle';
import { buildLicences } from './licences';

buildLicences();
void buildEngine();
