import { describe } from 'vitest';
import { testPhone } from '../support/phone';
import { conversionCases } from './conversion-cases';
import { damageCases } from './damage-cases';
import { seamCases } from './seam-cases';
import { sleeveCases } from './sleeve-cases';
import { soundtrackCases } from './soundtrack-cases';

const phone = testPhone();

describe('converting', () => conversionCases(phone));
describe('tags, covers and chapters', () => sleeveCases(phone));
describe('soundtracks', () => soundtrackCases(phone));
describe('bad input', () => damageCases(phone));
describe('encoding on every core', () => seamCases(phone));
