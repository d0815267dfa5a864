// The phone's cache folder, share sheet and file picker, kept in `device.files`.
const { device } = require('./device');

class Entry {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  get paths() {
    return Object.keys(device.files).filter((path) => path.startsWith(this.uri));
  }
  get exists() {
    return this.paths.length > 0;
  }
  get size() {
    return device.files[this.uri].length;
  }
  create() {
    device.files[this.uri] = '';
  }
  delete() {
    for (const path of this.paths) delete device.files[path];
  }
  async write(text) {
    device.files[this.uri] = text;
  }
  async text() {
    return device.files[this.uri].toString();
  }
}

module.exports = {
  fileSystem: { File: Entry, Directory: Entry, Paths: { cache: 'cache' } },
  sharing: { shareAsync: async (uri) => void device.sharedFiles.push({ uri, text: device.files[uri] }) },
  picker: {
    async getDocumentAsync() {
      if (device.fileToPick === null) return { canceled: true, assets: null };
      const uri = 'cache/DocumentPicker/picked.bin';
      device.files[uri] = device.fileToPick;
      return { canceled: false, assets: [{ uri }] };
    },
  },
};
