import { device, pathOf } from '#test/jest/device.js';

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  create() {}
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return device.files.has(pathOf(this.uri));
  }

  async copy(destination) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    device.files.set(pathOf(destination.uri), device.files.get(pathOf(this.uri)));
  }

  delete() {
    if (!device.files.delete(pathOf(this.uri))) throw new Error(`${this.uri} does not exist`);
  }
}

export const Paths = { document: new Directory('file:///documents') };
