import { describe } from 'vitest';
import { testPhone } from '../support/phone';
import { capped } from './capped';
import { damageCases } from './damage-cases';
import { limitCases } from './limit-cases';
import { locationCases } from './location-cases';

const phone = testPhone();

describe('damage', () => damageCases(phone));
describe('just past a limit', () => limitCases(capped(phone)));
describe('a location in an unusual place', () => locationCases(phone));
