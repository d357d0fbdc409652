import Constants from 'expo-constants';
import * as v from 'valibot';

const ConfigSchema = v.object({
  name: v.string(),
  scheme: v.string(),
  extra: v.object({
    appGroup: v.string(),
    proProductId: v.string(),
    ratesUrl: v.optional(v.string()),
    feedbackAddress: v.string(),
    appStoreId: v.optional(v.string()),
  }),
});

/** What app.config.ts gave this build. */
export const config = v.parse(ConfigSchema, Constants.expoConfig);
