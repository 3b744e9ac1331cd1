/** The part of XMLHttpRequest that a photo upload uses. Node has no XMLHttpRequest. */
export class FetchBackedRequest {
  upload = {};
  headers = {};
  status = 0;
  response = null;

  open(method, url) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  async send(body) {
    const response = await fetch(this.url, { method: this.method, headers: this.headers, body });
    this.status = response.status;
    this.response = await response.json();
    this.onloadend();
  }
}
