const contents = new WeakMap();

/** As React Native's: a handle on native bytes, with no `text()` or `arrayBuffer()`. Only FileReader reads it. */
export class Blob {
  constructor(parts = [], { type = '' } = {}) {
    contents.set(this, Buffer.concat(parts.map((part) => Buffer.from(part))));
    Object.assign(this, { type, size: contents.get(this).length });
  }
}

export class FileReader {
  finish(result) {
    this.result = result;
    Promise.resolve().then(() => this.onload());
  }
  readAsText(blob) {
    this.finish(contents.get(blob).toString());
  }
  readAsDataURL(blob) {
    this.finish(`data:${blob.type};base64,${contents.get(blob).toString('base64')}`);
  }
}
