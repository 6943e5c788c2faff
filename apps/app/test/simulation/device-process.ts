/** Runs one simulated device. RxDB's free edition has room for one open store per process. */
import { createSimulatedDevice, SimulatedFault } from './simulated-device';

let device;

async function callMethod({ method, args }) {
  if (method !== 'create') return device[method](...args);
  device = await createSimulatedDevice(...args);
}

process.on('message', (call) =>
  callMethod(call).then(
    (value) => process.send({ value }),
    (error) => process.send({ errorStack: error.stack }),
  ),
);

// RxDB does not await its checkpoint writes, so a simulated crash can reject one of them.
process.on('unhandledRejection', (error) => {
  if (!(error instanceof SimulatedFault)) throw error;
});
