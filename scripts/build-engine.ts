import { buildEngine } from './engine-bundle';

void buildEngine();
