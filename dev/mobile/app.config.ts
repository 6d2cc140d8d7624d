// Expo transpiles this file only. tsx lets it import the app's TypeScript config.
import 'tsx/cjs';
import { buildAppConfig } from '../../apps/mobile/app.config';

export default buildAppConfig('../../apps/mobile/assets');
