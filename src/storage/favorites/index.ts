export { getFavorite, markFavoriteRemoved, refreshFavorite } from "./cache";
export {
  addFavorites,
  moveFavorite,
  removeFavorite,
  restoreFavorite,
  setFavoriteCategory,
} from "./edits";
export {
  countFavorites,
  FAVORITE_SORT_ORDERS,
  listFavorites,
  listSavedSongRefs,
  type FavoriteFilter,
  type FavoriteListOptions,
  type FavoriteSortOrder,
  type FavoriteSummary,
} from "./list";
