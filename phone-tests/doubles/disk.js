/** The phone's files: bytes by `file://` address. */
export const disk = new Map();

class File {
  constructor(directory, name) {
    this.uri = directory.uri + name;
  }

  create({ overwrite = false } = {}) {
    if (disk.has(this.uri) && !overwrite) throw new Error('File already exists');
    disk.set(this.uri, Buffer.alloc(0));
  }

  write(text) {
    disk.set(this.uri, Buffer.from(text));
  }
}

export const fileSystem = { File, Paths: { cache: { uri: 'file:///cache/' } } };

export const sharing = {
  shareAsync: jest.fn(async (uri) => {
    if (!disk.has(uri)) throw new Error('You don’t have access to the provided file.');
  }),
};
