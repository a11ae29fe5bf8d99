import type {ServiceAddresses} from '../../app/services/network/serviceAddresses';
import {createSessionAddresses, FEEDBACK_PATH, type StandInAddresses} from './addresses';
import {type Fault, FAULTS_PATH, type LoggedRequest, REQUESTS_PATH} from './controlProtocol';

/** Controls one session of the stand-in server over HTTP, from Node or from the preview. */
export class StandInClient {
  baseUrl: string;

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl;
  }

  get addresses(): StandInAddresses {
    return createSessionAddresses(this.baseUrl);
  }

  async addFault(fault: Fault): Promise<void> {
    await this.sendCommand('POST', FAULTS_PATH, fault);
  }

  /** A request that already hangs stays open until its client closes it. */
  async clearFaults(): Promise<void> {
    await this.sendCommand('DELETE', FAULTS_PATH);
  }

  async listRequests(): Promise<LoggedRequest[]> {
    const response = await this.sendCommand('GET', REQUESTS_PATH);
    return response.json();
  }

  private async sendCommand(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}

/** Controls the session that the preview's addresses belong to. */
export function connectStandIn({feedbackUrl}: ServiceAddresses): StandInClient {
  if (!feedbackUrl) {
    throw new Error('feedbackUrl is null, expected the address of a stand-in session');
  }
  return new StandInClient(feedbackUrl.slice(0, -FEEDBACK_PATH.length));
}
