import { runSteps } from './support/run-steps';
import { CHROMIUM, POSTGRES, provide } from './support/system-tools';

provide(CHROMIUM);
provide(POSTGRES);
runSteps(
  'npm run -s lint',
  'npm run -s build',
  // The phones' bundles catch imports that only a browser accepts.
  'npm exec -w apps/app -- expo export --platform ios --platform android --no-bytecode --no-minify --output-dir dist-phones',
  'npm exec -w apps/app -- jest',
  'npx vitest run --reporter=verbose',
);
