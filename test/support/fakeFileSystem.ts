// A replacement for the expo-file-system module. Each operation has the same non-atomic steps as the library's Swift
// and Kotlin code, and any step can be made to fail.

const DOCUMENT_URI = 'file:///documents';

export const fakeDisk = { platform: 'ios', files: new Map(), directories: new Set(), failingSteps: [] };

export function resetFakeDisk(platform) {
  Object.assign(fakeDisk, { platform, files: new Map(), directories: new Set([DOCUMENT_URI]), failingSteps: [] });
}

/** Runs `operation` while each of `failingSteps` fails, and returns whether it completed. */
export function runWithFailingSteps(failingSteps, operation) {
  fakeDisk.failingSteps = failingSteps;
  try {
    operation();
    return true;
  } catch {
    return false;
  } finally {
    fakeDisk.failingSteps = [];
  }
}

function beginStep(step) {
  if (fakeDisk.failingSteps.includes(step)) throw new Error(`injected failure at step ${step}`);
}

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function requireBytes(uri) {
  if (!fakeDisk.files.has(uri)) throw new Error(`file ${uri} does not exist`);
  return fakeDisk.files.get(uri);
}

/** A failure leaves the file untouched (`open`), empty (`start`) or with half of `bytes` (`finish`). */
function writeInPlace(operationName, uri, bytes) {
  if (!fakeDisk.directories.has(getParentUri(uri))) throw new Error(`parent directory of ${uri} does not exist`);
  beginStep(`${operationName}.open`);
  fakeDisk.files.set(uri, Buffer.alloc(0));
  beginStep(`${operationName}.start`);
  fakeDisk.files.set(uri, bytes.subarray(0, Math.floor(bytes.length / 2)));
  beginStep(`${operationName}.finish`);
  fakeDisk.files.set(uri, bytes);
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return fakeDisk.files.has(this.uri);
  }

  bytesSync() {
    beginStep('read');
    return requireBytes(this.uri);
  }

  /** On invalid UTF-8, iOS throws and Android substitutes U+FFFD. */
  textSync() {
    return new TextDecoder('utf-8', { fatal: fakeDisk.platform === 'ios', ignoreBOM: true }).decode(this.bytesSync());
  }

  write(text) {
    writeInPlace('write', this.uri, Buffer.from(text));
  }

  /** When the rename fails, iOS throws, and Android copies the file and then deletes the source. */
  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists) {
      if (!overwrite) throw new Error(`destination ${destination.uri} already exists`);
      beginStep('move.deleteDestination');
      fakeDisk.files.delete(destination.uri);
    }
    const bytes = requireBytes(this.uri);
    if (fakeDisk.platform === 'android' && fakeDisk.failingSteps.includes('move.rename')) {
      writeInPlace('copy', destination.uri, bytes);
      beginStep('move.deleteSource');
    } else {
      beginStep('move.rename');
      fakeDisk.files.set(destination.uri, bytes);
    }
    fakeDisk.files.delete(this.uri);
    this.uri = destination.uri;
  }

  delete() {
    requireBytes(this.uri);
    beginStep(`delete ${this.name}`);
    fakeDisk.files.delete(this.uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return fakeDisk.directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`directory ${this.uri} already exists`);
    beginStep('createDirectory');
    fakeDisk.directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`directory ${this.uri} does not exist`);
    return [...fakeDisk.files.keys()].filter((uri) => getParentUri(uri) === this.uri).map((uri) => new File(uri));
  }
}

export const Paths = { document: new Directory(DOCUMENT_URI) };
