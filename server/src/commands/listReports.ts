import { reviewReports } from '../chat/reports';
import { runCommand } from './runCommand';

await runCommand(async (db, args) => console.log(await reviewReports(db, args)));
