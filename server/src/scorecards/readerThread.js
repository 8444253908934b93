// A worker thread does not inherit tsx's loader. The build puts the bundled reader in this file's place.
import { register } from 'tsx/esm/api';

register();

export default (await import('./reader/readCard.ts')).default;
