// The entry point of the child process. Arguments: the name of a workload and the data directory.
import { writeSync } from 'node:fs';
import { createPersistentServices } from './createPersistentServices';
import { WORKLOADS } from './workloads';

const [workloadName, directory] = process.argv.slice(2);

// A synchronous write reaches the parent even when the kill follows at once. It throws when the parent has ended.
const confirm = (value: string | number) => writeSync(1, `${value}\n`);

void WORKLOADS[workloadName](createPersistentServices(directory), confirm);
