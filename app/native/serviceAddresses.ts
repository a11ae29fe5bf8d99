import {z} from 'zod';
import type {ServiceAddresses} from '../services/network/serviceAddresses';

// z.url() depends on URL, which does not validate in React Native.
const HTTPS_URL_PATTERN = /^https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)+(:\d+)?([/?][^\s#]*)?$/i;

const addressSchema = z
  .string()
  .regex(HTTPS_URL_PATTERN, 'Expected an https URL or null')
  .nullable();

const serviceAddressesSchema = z.strictObject({
  catalogUrl: addressSchema,
  hubUrl: addressSchema,
  searchUrl: addressSchema,
  feedbackUrl: addressSchema,
});

/** Validates the content of serviceAddresses.json. */
export function parseServiceAddresses(json: unknown): ServiceAddresses {
  const result = serviceAddressesSchema.safeParse(json);
  if (!result.success) {
    throw new Error(`serviceAddresses.json is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
