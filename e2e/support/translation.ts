import { i18n } from '../../src/i18n';

/** The default of each action's `t` parameter, which a device in English overrides. */
export const translateToJapanese = i18n.getFixedT('ja');
