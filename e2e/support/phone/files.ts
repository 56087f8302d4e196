import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// Stands in for expo-file-system on a real folder. It is as strict as the module's documentation: nothing is
// overwritten and no folder is made unless asked, and deleting what is absent throws.

const root = join(tmpdir(), `childminder-phone-${process.pid}-${Math.random()}`);
let container = join(root, 'app');

type Part = string | Entry;

class Entry {
  path: string;

  constructor(first: Part, ...names: string[]) {
    this.path = join(typeof first === 'string' ? fileURLToPath(first) : first.path, ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class File extends Entry {
  // What the module gives for a file without an extension.
  readonly type = null;

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get contentUri() {
    return `content://files${this.path}`;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content: string | Uint8Array, { append = false } = {}) {
    if (phoneFiles.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async bytes() {
    return this.bytesSync();
  }
  open() {
    const descriptor = fs.openSync(this.path, 'r');
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.subarray(0, count);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  copySync(to: File, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, to.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  moveSync(to: File, options = {}) {
    this.copySync(to, options);
    this.delete();
    this.path = to.path;
  }
}

class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

const folder = (name: string) => new Directory(pathToFileURL(container).href, name);

export const fileSystem = {
  File,
  Directory,
  FileMode: { ReadOnly: 'r' },
  Paths: {
    get document() {
      return folder('Documents');
    },
    get cache() {
      return folder('Caches');
    },
  },
};

export const phoneFiles = {
  isFull: false,

  /** Where a picker, the camera or the printer leaves its result. Gives the address. */
  addToCache(bytes: Uint8Array | string) {
    const file = new File(folder('Caches'), String(Math.random()).slice(2));
    fs.writeFileSync(file.path, bytes);
    return file.uri;
  },
  read: (uri: string) => new File(uri).bytesSync(),
  /** Of all files in the documents folder and the cache. */
  paths: () =>
    fs
      .readdirSync(container, { recursive: true, encoding: 'utf8' })
      .filter((path) => fs.statSync(join(container, path)).isFile()),

  /** As iOS does when it updates the app. */
  moveContainer() {
    fs.renameSync(container, `${container}-updated`);
    container = `${container}-updated`;
  },
  remove: () => fs.rmSync(root, { recursive: true, force: true }),
  wipe() {
    this.remove();
    this.isFull = false;
    for (const name of ['Documents', 'Caches']) folder(name).create({ intermediates: true });
  },
};
