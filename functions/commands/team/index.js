import openFormerEmployeeShifts from './openFormerEmployeeShifts.js';
import updateEmployee from './updateEmployee.js';

export default { openFormerEmployeeShifts, updateEmployee };
