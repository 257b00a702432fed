import { getDeviceState } from '../deviceState';

/** Fails the app's HTTP requests while the simulated network is down. */
export function simulateNetwork(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: Document | XMLHttpRequestBodyInit | null) {
      if (getDeviceState().network === 'online') {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };
}
