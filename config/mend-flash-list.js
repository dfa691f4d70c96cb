const FILE = /@shopify[\\/]flash-list[\\/]dist[\\/]recyclerview[\\/]RecyclerView\.js$/;
const LOOK_UP = /(const validateItemSize = [^}]*?const layout = recyclerViewManager\.)getLayout\(index\);/;

/**
 * A row's size can be reported after a search has taken that row out of the list. FlashList then throws, although the
 * size is no longer of any use. This has it pass over such a row.
 */
exports.mendFlashList = (filename, source) => {
  if (!FILE.test(filename)) return source;
  if (!LOOK_UP.test(source)) throw new Error('FlashList has changed. See whether it still needs mending.');
  return source.replace(LOOK_UP, '$1tryGetLayout(index); if (!layout) return;');
};
