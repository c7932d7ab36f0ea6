/** react-native-fs drops `file://` without decoding what follows, so it is given plain paths. */
export function pathOfUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function uriOfPath(path: string): string {
  return `file://${encodeURI(path)}`;
}
