import type {ServiceAddresses} from '../../app/services/network/serviceAddresses';

export const STAND_IN_PATH = '/stand-in';

export function createStandInAddresses(origin: string): ServiceAddresses {
  const baseUrl = origin + STAND_IN_PATH;
  return {
    catalogUrl: `${baseUrl}/catalog/models.json`,
    hubUrl: `${baseUrl}/repos/demo/models/releases`,
    searchUrl: `${baseUrl}/res/v1/web/search`,
    feedbackUrl: `${baseUrl}/feedback`,
  };
}
