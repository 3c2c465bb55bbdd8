import { buildWeb } from '../../scripts/build-web.js';

export default () => buildWeb({ quick: Boolean(process.env.QUICK_BUILD) });
