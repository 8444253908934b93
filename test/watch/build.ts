import { CORES } from './cores';

CORES[process.argv[2]].build();
