/** The phone's files: address → contents. */
export const files = new Map();

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');

class File {
  constructor(...parts) {
    this.uri = join(parts);
    this.name = this.uri.split('/').at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  create() {
    this.write('');
  }
  write(contents) {
    files.set(this.uri, contents);
  }
  async copy(target) {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    target.write(files.get(this.uri));
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
}

class Directory {
  static pickDirectoryAsync = async () => new Directory('file:///chosen');

  constructor(...parts) {
    this.uri = `${join(parts)}/`;
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  createFile(name) {
    const file = new File(this, name);
    if (file.exists) throw new Error(`Already there: ${file.uri}`);
    file.create();
    return file;
  }
  list() {
    return [...files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { document: new Directory('file:///documents'), cache: new Directory('file:///cache') },
};
