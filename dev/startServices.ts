import { createAppCommands, waitForPreview } from './services/appServices';
import { getOrigin } from './services/ports';
import { runServices } from './services/runServices';
import { prepareServerCommands } from './services/serverServices';

runServices([...prepareServerCommands(), ...createAppCommands()]);
waitForPreview().then(() => {
  console.log(`\nMynah is ready at ${getOrigin('PREVIEW_PORT')}\n`);
});
