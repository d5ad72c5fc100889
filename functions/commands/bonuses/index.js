import createBonus from './createBonus.js';
import decideBonuses from './decideBonuses.js';

export default { createBonus, decideBonuses };
