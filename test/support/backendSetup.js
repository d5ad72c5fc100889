/* eslint-env jest */
import { db } from '../../dev/stack/environment.js';

afterAll(() => db.terminate());
