import { Command } from 'commander';
import { checkGatewayConformance } from '../features/payments';
import { adapterSettingsSchema, loadAdapters } from '../outside/adapters';
import { parseSettings } from '../platform/settings';

export const checkGatewayCommand = new Command('check-gateway')
  .description("test the gateway in ADAPTERS_MODULE; it makes charges, so use the processor's test mode")
  .requiredOption('--paying-token <token>', "the card form's token for a test card that pays")
  .requiredOption('--declining-token <token>', 'the same for a test card that is saved, then declines')
  .action(async (formTokens: { payingToken: string; decliningToken: string }) => {
    const { gateway } = await loadAdapters(parseSettings(adapterSettingsSchema, process.env).ADAPTERS_MODULE);
    const results = await checkGatewayConformance(gateway, formTokens);
    for (const { rule, failure } of results)
      console.log(failure ? `FAIL ${rule}\n     ${failure}` : `ok   ${rule}`);
    const conforms = results.every(({ failure }) => failure === null);
    console.log(conforms ? 'The gateway conforms.' : 'The gateway does not conform.');
    // The operator's module may hold connections open.
    process.exit(conforms ? 0 : 1);
  });
