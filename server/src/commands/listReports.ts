import { USAGE, reviewReports } from '../chat/reports';
import { runCommand } from './runCommand';

await runCommand(USAGE, async (db, args) => console.log(await reviewReports(db, args)));
