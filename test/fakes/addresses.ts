import { posix } from 'node:path';
import { OUTSIDE, pathOf, uriOf } from './disk';

// Android names a picked folder by a tree, and each file in it by an id that only the provider can make up.
const PROVIDER = 'content://com.android.externalstorage.documents';
const CONTENT = new RegExp(`^(${PROVIDER}/tree/([^/]+))(?:/document/([^/]+))?`);
const VOLUME = 'primary:';

const idOf = (path: string) => encodeURIComponent(VOLUME + posix.relative(OUTSIDE, path));
const pathWith = (id: string) => posix.join(OUTSIDE, decodeURIComponent(id).slice(VOLUME.length));

export const treeAt = (path: string) => `${PROVIDER}/tree/${idOf(path)}`;

export function addressOf(path: string, tree?: string) {
  if (!tree) return uriOf(path);
  return tree === treeAt(path) ? tree : `${tree}/document/${idOf(path)}`;
}

/** A name joined on to a tree is ignored, as on a phone: the result is the folder itself. */
export function placeAt(uri: string): { path: string; tree?: string } {
  const [, tree, folder, document] = CONTENT.exec(uri) ?? [];
  if (tree) return { path: pathWith(document ?? folder!), tree };
  // java.net.URI refuses these.
  if (!uri.startsWith('file://') || /[[\]|^ ]/.test(uri)) throw new Error(`Not a file's URI: ${uri}`);
  return { path: pathOf(uri) };
}
