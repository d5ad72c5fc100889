import updateEmployee from './updateEmployee.js';

export default { updateEmployee };
