import common from "./common.json";
import lists from "./lists.json";
import screener from "./screener.json";
import status from "./status.json";
import stock from "./stock.json";
import watchlist from "./watchlist.json";

export const zhTW = { ...common, ...lists, ...screener, ...status, ...stock, ...watchlist };
