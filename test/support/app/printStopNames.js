// Prints the names of the stops that `npm run screenshots` captures.
import { CAPTURE_STOPS } from '../captureStops.js';

const listStopNames = (stops) => stops.flatMap(({ name, children }) => [name, ...listStopNames(children)]);

console.log(JSON.stringify(['home', ...listStopNames(CAPTURE_STOPS)]));
